import type { ReactNode } from 'react';

import { parseDecimalInput } from '@/lib/decimalInput';
import { getDecimalRules } from '@/lib/decimalRules';
import {
  convertVolumeToMilligrams,
  MILLILITERS_PER_UNIT,
  type MeasureStandard,
  type VolumeUnit,
} from '@/lib/volume';
import { useFormatter } from '@/state/settings';
import { ResultCard, ResultPromptCard } from '@/ui/ResultCard';

export type KnownQuantity = 'volume' | 'weight';

type DensityResultCardProps = {
  knownQuantity: KnownQuantity;
  amountText: string;
  densityText: string;
  unit: VolumeUnit;
  standard: MeasureStandard;
};

export function DensityResultCard({
  knownQuantity,
  amountText,
  densityText,
  unit,
  standard,
}: DensityResultCardProps): ReactNode {
  const { locale, formatNumber, getWeightFigure } = useFormatter();
  const isVolumeKnown = knownQuantity === 'volume';
  const label = `${isVolumeKnown ? 'Weight' : 'Volume'}, ${standard} measures`;
  const amount = parseDecimalInput(amountText, isVolumeKnown ? unit : 'g', locale);
  const density = parseDecimalInput(densityText, 'density', locale);
  if (!amount.ok) {
    return <ResultPromptCard label={label} prompt={`Enter the ${knownQuantity} to convert`} />;
  }
  if (!density.ok) {
    return <ResultPromptCard label={label} prompt="Enter the density of your ingredient" />;
  }

  const unitMilliliters = MILLILITERS_PER_UNIT[standard][unit];
  const milliliters = isVolumeKnown ? amount.value * unitMilliliters : amount.value / density.value;
  const figure = isVolumeKnown
    ? getWeightFigure(convertVolumeToMilligrams(milliliters, density.value), 'tenths')
    : {
        value: formatNumber(milliliters / unitMilliliters, 0, unit === 'ml' ? 1 : 3),
        unit: getDecimalRules(unit).unit,
      };
  return (
    <ResultCard
      label={label}
      parts={[figure]}
      badge={`${formatNumber(milliliters, 1, 1)} ml at ${formatNumber(density.value, 0, 4)} g/ml`}
    />
  );
}
