import { en } from './en';
import { tr } from './tr';

function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [
      key,
      text.match(/{{\w+}}/g)?.sort() ?? [],
    ]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(tr));
});

test('no Turkish suffix is attached to an interpolated value', () => {
  const suffixedEntries = listEntries(tr).filter(([, text]) =>
    /}}['’]?[a-zçğıöşü]/.test(text),
  );

  expect(suffixedEntries).toEqual([]);
});
