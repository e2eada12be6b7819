import { getInitials, matchesSearch } from './text';

test.each([
  ['ismail', 'İsmail'],
  ['ISIK', 'Işık'],
  [' kadikoy ', 'Kadıköy'],
])('"%s" finds %s', (search, text) => {
  expect(matchesSearch(text, search)).toBe(true);
});

test('every word of a search must match', () => {
  expect(matchesSearch('Saç kesimi', 'saç boyama')).toBe(false);
});

test('initials use Turkish capitals of the first and last word', () => {
  expect(getInitials('ismail can ışık')).toBe('İI');
});
