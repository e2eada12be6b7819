import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIsoInstant } from './local-time.ts';

test('toIsoInstant agrees with toISOString', () => {
  const instants = fc.date({
    min: new Date('2017-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, (instant) => {
      expect(toIsoInstant(instant.getTime())).toBe(instant.toISOString());
    }),
    { seed: 1, numRuns: 2000 },
  );
});
