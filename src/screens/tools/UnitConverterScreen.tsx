import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDecimalField } from '@/components/formFields';
import { parseDecimalInput } from '@/lib/decimalInput';
import { MAX_MILLIGRAMS } from '@/lib/limits';
import { formatMassValue, formatPoundsAndOunces, parsePoundsAndOunces } from '@/lib/massConversion';
import { MASS_UNITS, MILLIGRAMS_PER_UNIT, type MassUnit } from '@/lib/weight';
import { useFormatter, useUserSettings } from '@/state/settings';
import { Card, DividedCard } from '@/ui/Card';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { ResultCard, ResultErrorCard, ResultPromptCard } from '@/ui/ResultCard';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';

import { FractionKeys } from './FractionKeys';

type InputUnit = MassUnit | 'poundsAndOunces';

const UNIT_CHOICES: Choice<InputUnit>[] = [
  ...MASS_UNITS.map((unit) => ({ value: unit, label: unit })),
  { value: 'poundsAndOunces', label: 'lb + oz' },
];
const UNIT_NAMES: Record<MassUnit, string> = {
  g: 'Grams',
  kg: 'Kilograms',
  oz: 'Ounces',
  lb: 'Pounds',
};
const NO_VALUE_TEXT = '–';

/** Leads with the other measuring system, which is usually the answer that the user came for. */
function ConversionCard({
  milligrams,
  inputUnit,
}: {
  milligrams: number | null;
  inputUnit: InputUnit;
}): ReactNode {
  const formatter = useFormatter();
  const unit = inputUnit === 'g' || inputUnit === 'kg' ? 'oz' : 'g';
  const label = `In ${UNIT_NAMES[unit].toLowerCase()}`;
  if (milligrams === null) {
    return <ResultPromptCard label={label} prompt="Enter a weight to see it in every unit" />;
  }
  if (milligrams > MAX_MILLIGRAMS) {
    return (
      <ResultErrorCard
        label="Over the 100 kg limit"
        title="Enter a smaller weight"
        detail={`The limit is ${formatPoundsAndOunces(MAX_MILLIGRAMS, formatter)}.`}
      />
    );
  }
  const badge =
    unit === 'oz'
      ? formatPoundsAndOunces(milligrams, formatter)
      : `${formatMassValue(milligrams, 'kg', formatter)} kg`;
  return (
    <ResultCard
      label={label}
      parts={[{ value: formatMassValue(milligrams, unit, formatter), unit }]}
      badge={badge}
    />
  );
}

function ConversionTable({ milligrams }: { milligrams: number | null }): ReactNode {
  const formatter = useFormatter();
  const isValid = milligrams !== null && milligrams <= MAX_MILLIGRAMS;
  return (
    <DividedCard>
      {MASS_UNITS.map((unit) => (
        <TableRow key={unit} name={UNIT_NAMES[unit]}>
          <Text variant="number">
            {isValid ? `${formatMassValue(milligrams, unit, formatter)} ${unit}` : NO_VALUE_TEXT}
          </Text>
        </TableRow>
      ))}
      <TableRow name="Pounds and ounces">
        <Text variant="number">
          {isValid ? formatPoundsAndOunces(milligrams, formatter) : NO_VALUE_TEXT}
        </Text>
      </TableRow>
    </DividedCard>
  );
}

export function UnitConverterScreen(): ReactNode {
  const { locale } = useFormatter();
  const [inputUnit, setInputUnit] = useState<InputUnit>(useUserSettings().displayUnit);
  const { control, setValue, setFocus } = useForm({
    defaultValues: { weight: '', pounds: '', ounces: '' },
  });
  const [weight, pounds, ounces] = useWatch({ control, name: ['weight', 'pounds', 'ounces'] });

  function parseMilligrams(): number | null {
    if (inputUnit === 'poundsAndOunces') return parsePoundsAndOunces(pounds, ounces, locale);
    const amount = parseDecimalInput(weight, inputUnit, locale);
    return amount.ok ? amount.value * MILLIGRAMS_PER_UNIT[inputUnit] : null;
  }
  const milligrams = parseMilligrams();

  return (
    <ScreenLayout overline="Tools" title="Unit converter">
      <ScreenBody result={<ConversionCard milligrams={milligrams} inputUnit={inputUnit} />}>
        <Card>
          <ChoiceChips
            label="Unit"
            choices={UNIT_CHOICES}
            value={inputUnit}
            onChange={setInputUnit}
          />
          {inputUnit === 'poundsAndOunces' ? (
            <>
              <WrappingRow>
                <FlexItem basis={110}>
                  <FormDecimalField
                    control={control}
                    name="pounds"
                    kind="poundPart"
                    label="Pounds"
                    onNext={() => setFocus('ounces')}
                  />
                </FlexItem>
                <FlexItem basis={110}>
                  <FormDecimalField
                    control={control}
                    name="ounces"
                    kind="ouncePart"
                    label="Ounces"
                  />
                </FlexItem>
              </WrappingRow>
              <FractionKeys text={ounces} onChangeText={(text) => setValue('ounces', text)} />
            </>
          ) : (
            <FormDecimalField control={control} name="weight" kind={inputUnit} label="Weight" />
          )}
          {(inputUnit === 'oz' || inputUnit === 'lb') && (
            <FractionKeys text={weight} onChangeText={(text) => setValue('weight', text)} />
          )}
        </Card>
        <ConversionTable milligrams={milligrams} />
      </ScreenBody>
    </ScreenLayout>
  );
}
