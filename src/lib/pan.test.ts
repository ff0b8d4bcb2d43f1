import { calculatePanRatio, type Pan } from './pan';
import { convertToMultiplier, scaleMilligrams } from './scaling';

function buildRoundPan(diameter: number, unit: Pan['unit']): Pan {
  return { shape: 'round', unit, diameter };
}

test.each<[Pan, Pan, number]>([
  [buildRoundPan(8, 'in'), { shape: 'rectangle', unit: 'in', width: 9, length: 13 }, 2.328],
  [buildRoundPan(28, 'cm'), buildRoundPan(23, 'cm'), 0.675],
  [buildRoundPan(9, 'in'), { shape: 'rectangle', unit: 'cm', width: 20, length: 20 }, 0.975],
])('the ratio from %j to %j is %d', (sourcePan, targetPan, expected) => {
  expect(convertToMultiplier(calculatePanRatio({ sourcePan, targetPan }))).toBeCloseTo(expected, 3);
});

test.each([6, 8, 9, 10, 14])(
  'halving a diameter of %d in rounds an exact 0.25 g up',
  (diameter) => {
    const ratio = calculatePanRatio({
      sourcePan: buildRoundPan(diameter, 'in'),
      targetPan: buildRoundPan(diameter / 2, 'in'),
    });
    expect(scaleMilligrams(1000, ratio)).toBe(300);
  },
);
