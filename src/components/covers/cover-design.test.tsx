import { render, screen } from '@testing-library/react-native';
import { getCoverDesign } from './cover-design';
import { DrawnCover } from './DrawnCover';

const BUSINESS_IDS = Array.from(
  { length: 500 },
  (_, index) => `7c9e6679-7425-40de-944b-${String(index).padStart(12, '0')}`,
);

function listDistinctDesigns(type) {
  return [...new Set(BUSINESS_IDS.map((id) => getCoverDesign(type, id)))];
}

test.each([
  ['barber', 35],
  ['pitch', 25],
])('%s ids spread over %i designs', (type, expectedCount) => {
  expect(listDistinctDesigns(type)).toHaveLength(expectedCount);
});

test.each(['barber', 'pitch'])('each %s design renders differently', (type) => {
  const designs = listDistinctDesigns(type);

  const drawings = designs.map((design) => {
    render(<DrawnCover {...design} />);
    return JSON.stringify(screen.toJSON());
  });

  expect(new Set(drawings).size).toBe(designs.length);
});
