import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormDecimalField } from '@/components/formFields';
import { FormulaFields } from '@/components/FormulaFields';
import { FormulaTotalCard } from '@/components/FormulaTotalCard';
import { parseGramInput } from '@/lib/decimalInput';
import { removeBlankRows, type FormulaFormValues } from '@/lib/formulaRows';
import {
  convertPercentsToWeights,
  parsePercentRows,
  type PercentBasis,
  type PercentFormulaResult,
} from '@/lib/percentFormula';
import { describePlanError } from '@/lib/planErrorMessage';
import { getValueOrNull } from '@/lib/result';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/Card';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { Field } from '@/ui/Field';
import { ResultErrorCard, ResultPromptCard } from '@/ui/ResultCard';
import { ScreenBody } from '@/ui/ScreenBody';

import { SaveFormulaButton } from './SaveFormulaButton';

export type PercentFormValues = FormulaFormValues & { basis: PercentBasis; basisWeight: string };

const BASIS_CHOICES: Choice<PercentBasis>[] = [
  { value: 'flour', label: 'The flour' },
  { value: 'total', label: 'The total' },
];

function WeightsResultCard({
  result,
  prompt,
}: {
  result: PercentFormulaResult | null;
  prompt: string;
}): ReactNode {
  const formatter = useFormatter();
  if (!result) return <ResultPromptCard label="Total unbaked weight" prompt={prompt} />;
  if (result.ok) return <FormulaTotalCard ingredients={result.value} />;
  if (result.error.code !== 'flourPercentMismatch') {
    return <ResultErrorCard {...describePlanError(result.error, formatter)} />;
  }
  return (
    <ResultErrorCard
      label="Check the flour"
      title="Make the flours add up to 100%"
      detail={`The rows marked as flour come to ${formatter.formatNumber(result.error.flourPercent, 0, 6)}%.`}
    />
  );
}

export function PercentsToWeights({ header }: { header: ReactNode }): ReactNode {
  const { locale, formatWeight } = useFormatter();
  const { control, setValue } = useFormContext<PercentFormValues>();
  const [rows, basis, basisText] = useWatch({
    control,
    name: ['ingredients', 'basis', 'basisWeight'],
  });

  const percents = parsePercentRows(rows, locale);
  const basisWeight = parseGramInput(basisText, locale);
  const result =
    percents && basisWeight.ok
      ? convertPercentsToWeights(percents, basis, basisWeight.value)
      : null;
  const ingredients = result && getValueOrNull(result);

  const nonblankRows = removeBlankRows(rows);
  const rowResults = rows.map((row) => {
    const ingredient = ingredients?.[nonblankRows.indexOf(row)];
    return ingredient ? formatWeight(ingredient.milligrams, 'tenths') : '';
  });
  const prompt = basisWeight.ok
    ? 'Give each ingredient a name and a percentage'
    : `Enter the ${basis} weight to start from`;

  return (
    <ScreenBody result={<WeightsResultCard result={result} prompt={prompt} />}>
      <Card>
        {header}
        <Field label="Start from">
          <ChoiceChips
            label="Start from"
            choices={BASIS_CHOICES}
            value={basis}
            onChange={(value) => setValue('basis', value)}
          />
        </Field>
        <FormDecimalField
          control={control}
          name="basisWeight"
          kind="g"
          label={basis === 'flour' ? 'Flour weight' : 'Total unbaked weight'}
        />
      </Card>
      <FormulaFields variant="percentages" rowResults={rowResults} />
      <SaveFormulaButton ingredients={ingredients} />
    </ScreenBody>
  );
}
