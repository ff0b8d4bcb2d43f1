import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDecimalField } from '@/components/formFields';
import { calculateCostPerKilogram } from '@/lib/cost';
import { parseDecimalInput, parseGramInput } from '@/lib/decimalInput';
import { MAX_PRICE } from '@/lib/limits';
import { formatDecimalInput } from '@/lib/numberFormat';
import type { Ingredient } from '@/lib/recipe';
import { getValueOrNull } from '@/lib/result';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { FieldError } from '@/ui/FieldError';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { Hint } from '@/ui/Hint';
import { Sheet } from '@/ui/Sheet';

type PriceMode = 'perKilogram' | 'perPack';

const MODE_CHOICES: Choice<PriceMode>[] = [
  { value: 'perKilogram', label: 'Per kg' },
  { value: 'perPack', label: 'By the pack' },
];

type PriceSheetProps = {
  ingredient: Ingredient;
  /** Receives null when the price is cleared. */
  onSave: (costPerKilogram: number | null) => void;
  onClose: () => void;
};

export function PriceSheet({ ingredient, onSave, onClose }: PriceSheetProps): ReactNode {
  const { locale, formatMoney } = useFormatter();
  const [mode, setMode] = useState<PriceMode>('perKilogram');
  const storedPrice = ingredient.costPerKilogram;
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: {
      price: storedPrice === null ? '' : formatDecimalInput(storedPrice, locale),
      packPrice: '',
      packWeight: '',
    },
  });
  const [priceText, packPriceText, packWeightText] = useWatch({
    control,
    name: ['price', 'packPrice', 'packWeight'],
  });

  function parseCostPerKilogram(): number | null {
    if (mode === 'perKilogram') {
      return getValueOrNull(parseDecimalInput(priceText, 'price', locale));
    }
    const packPrice = parseDecimalInput(packPriceText, 'price', locale);
    const packWeight = parseGramInput(packWeightText, locale);
    return packPrice.ok && packWeight.ok
      ? calculateCostPerKilogram(packPrice.value, packWeight.value)
      : null;
  }
  const costPerKilogram = parseCostPerKilogram();
  const isAboveMaximum = costPerKilogram !== null && costPerKilogram > MAX_PRICE;

  return (
    <Sheet
      title={`Price of ${ingredient.name}`}
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button
          label="Save price"
          isDisabled={isAboveMaximum}
          onPress={() => void handleSubmit(() => onSave(costPerKilogram))()}
        />
      }
      onClose={onClose}
    >
      <Card>
        <ChoiceChips label="Price type" choices={MODE_CHOICES} value={mode} onChange={setMode} />
        {mode === 'perKilogram' ? (
          <FormDecimalField
            autoFocus
            isOptional
            control={control}
            name="price"
            kind="price"
            label="Price per kg"
            hint="Saved on this recipe. Enter 0 if it is free."
          />
        ) : (
          <WrappingRow>
            <FlexItem basis={110}>
              <FormDecimalField
                autoFocus
                control={control}
                name="packPrice"
                kind="price"
                label="Pack price"
                onNext={() => setFocus('packWeight')}
              />
            </FlexItem>
            <FlexItem basis={110}>
              <FormDecimalField control={control} name="packWeight" kind="g" label="Pack weight" />
            </FlexItem>
          </WrappingRow>
        )}
        {mode === 'perPack' && costPerKilogram !== null && (
          <Hint text={`That is ${formatMoney(costPerKilogram)} per kg.`} />
        )}
        {isAboveMaximum && (
          <FieldError message="That is too high. Check the pack price and weight." />
        )}
      </Card>
    </Sheet>
  );
}
