import * as fc from 'fast-check';

import { shareStructure } from './structuralSharing';
import { PROPERTY_SEED } from '../../test/support/arbitraries';

test('an unchanged part keeps its identity', () => {
  const previous = [{ count: 1 }, { count: 2 }];
  expect(shareStructure(previous, [{ count: 1 }, { count: 3 }])[0]).toBe(previous[0]);
});

test('the result always equals the next value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (previous, next) => {
      expect(JSON.stringify(shareStructure(previous, next))).toBe(JSON.stringify(next));
    }),
    { seed: PROPERTY_SEED, numRuns: 1000 },
  );
});
