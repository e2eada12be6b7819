import { expect, test } from 'vitest';
import { instantInputSchema } from './schemas.ts';

test('an instant loses its seconds', () => {
  const instant = instantInputSchema.parse('2027-01-12T10:07:59.999+03:00');

  expect(instant.toISOString()).toBe('2027-01-12T07:07:00.000Z');
});
