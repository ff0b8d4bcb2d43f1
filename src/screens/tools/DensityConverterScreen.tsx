import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDecimalField } from '@/components/formFields';
import { getDecimalRules } from '@/lib/decimalRules';
import { formatDecimalInput } from '@/lib/numberFormat';
import {
  MEASURE_STANDARDS,
  VOLUME_UNITS,
  type MeasureStandard,
  type VolumeUnit,
} from '@/lib/volume';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { Field } from '@/ui/Field';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { DensityResultCard, type KnownQuantity } from './DensityResultCard';
import { FractionKeys } from './FractionKeys';
import { SavedDensitySheet } from './SavedDensitySheet';

const DIRECTION_CHOICES: Choice<KnownQuantity>[] = [
  { value: 'volume', label: 'To grams' },
  { value: 'weight', label: 'To volume' },
];
const UNIT_CHOICES = VOLUME_UNITS.map((unit) => ({ value: unit, label: unit }));
const STANDARD_CHOICES = MEASURE_STANDARDS.map((name) => ({ value: name, label: name }));

export function DensityConverterScreen(): ReactNode {
  const { locale } = useFormatter();
  const [knownQuantity, setKnownQuantity] = useState<KnownQuantity>('volume');
  const [unit, setUnit] = useState<VolumeUnit>('cup');
  const [standard, setStandard] = useState<MeasureStandard>('US');
  const [isPickingDensity, setIsPickingDensity] = useState(false);
  const { control, setValue, setFocus } = useForm({
    defaultValues: { volume: '', weight: '', density: '' },
  });
  const [volume, weight, density] = useWatch({ control, name: ['volume', 'weight', 'density'] });
  const isVolumeKnown = knownQuantity === 'volume';

  function selectDensity(gramsPerMilliliter: number): void {
    setValue('density', formatDecimalInput(gramsPerMilliliter, locale));
    setIsPickingDensity(false);
  }

  return (
    <ScreenLayout overline="Tools" title="Density converter">
      <ScreenBody
        result={
          <DensityResultCard
            knownQuantity={knownQuantity}
            amountText={isVolumeKnown ? volume : weight}
            densityText={density}
            unit={unit}
            standard={standard}
          />
        }
      >
        <Card>
          <ChoiceChips
            label="Direction"
            choices={DIRECTION_CHOICES}
            value={knownQuantity}
            onChange={setKnownQuantity}
          />
          <FormDecimalField
            key={knownQuantity}
            control={control}
            name={knownQuantity}
            kind={isVolumeKnown ? unit : 'g'}
            label={isVolumeKnown ? 'Volume' : 'Weight'}
            onNext={() => setFocus('density')}
          />
          {isVolumeKnown && getDecimalRules(unit).allowsFractions && (
            <FractionKeys text={volume} onChangeText={(text) => setValue('volume', text)} />
          )}
          <Field label="Volume unit">
            <ChoiceChips
              label="Volume unit"
              choices={UNIT_CHOICES}
              value={unit}
              onChange={setUnit}
            />
          </Field>
          <FormDecimalField
            control={control}
            name="density"
            kind="density"
            label="Density"
            hint="Weigh 100 ml and divide the grams by 100."
          />
          <Button
            layout="compact"
            variant="dashed"
            icon={BookOpen}
            label="Use a saved density"
            onPress={() => setIsPickingDensity(true)}
          />
        </Card>
        <Card>
          <Field label="Cups and spoons">
            <ChoiceChips
              label="Cups and spoons"
              choices={STANDARD_CHOICES}
              value={standard}
              onChange={setStandard}
            />
          </Field>
        </Card>
      </ScreenBody>
      {isPickingDensity && (
        <SavedDensitySheet onSelect={selectDensity} onClose={() => setIsPickingDensity(false)} />
      )}
    </ScreenLayout>
  );
}
