// Everything in the formula form that depends on all rows. Results reach the rows through context,
// so a keystroke renders 30 short texts and not 30 rows of fields.

import Wheat from 'lucide-react-native/icons/wheat';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';

import {
  formatPercentColumn,
  isBlankRow,
  NO_FLOUR_MESSAGE,
  readRowWeight,
  type FormulaFormValues,
} from '@/lib/formulaRows';
import { useFormatter } from '@/state/settings';
import { FieldError } from '@/ui/FieldError';
import { Hint } from '@/ui/Hint';
import { Text } from '@/ui/Text';

type FormulaFeedbackProps = {
  control: Control<FormulaFormValues>;
  rowResults?: readonly string[];
  expectsFlour: boolean;
  children: ReactNode;
};

const RowResultsContext = createContext<readonly string[]>([]);
const END_ALIGNED_STYLE = { marginLeft: 'auto' } as const;

export function FormulaFeedback({
  control,
  rowResults,
  expectsFlour,
  children,
}: FormulaFeedbackProps): ReactNode {
  const formatter = useFormatter();
  const rows = useWatch({ control, name: 'ingredients' });
  const { isSubmitted } = useFormState({ control });
  const results =
    rowResults ??
    formatPercentColumn(
      rows.map((row) => readRowWeight(row, formatter.locale)),
      formatter,
    );
  return (
    <RowResultsContext value={results}>
      {children}
      {isSubmitted && rows.every(isBlankRow) && (
        <FieldError message="Add at least one ingredient." />
      )}
      {expectsFlour && !rows.some((row) => row.isFlour) && (
        <Hint icon={Wheat} text={NO_FLOUR_MESSAGE} />
      )}
    </RowResultsContext>
  );
}

export function RowResult({ rowIndex }: { rowIndex: number }): ReactNode {
  const text = use(RowResultsContext)[rowIndex];
  return useMemo(
    () => (
      <Text variant="smallNumber" color="primary" style={END_ALIGNED_STYLE}>
        {text}
      </Text>
    ),
    [text],
  );
}
