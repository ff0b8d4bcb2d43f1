import Wheat from 'lucide-react-native/icons/wheat';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useIsWindowNarrow } from '@/hooks/windowSize';
import { formatPercentColumn, NO_FLOUR_MESSAGE } from '@/lib/formulaRows';
import type { Ingredient } from '@/lib/recipe';
import { selectStyles } from '@/lib/selectStyles';
import { estimateTextWidth } from '@/lib/textWidth';
import { sumNumbers } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { DividedCard } from '@/ui/Card';
import { Hint } from '@/ui/Hint';
import { Icon } from '@/ui/Icon';
import { TableHeading, TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';

import { TotalRow } from './TotalRow';
import { WeightText } from './WeightText';

type FormulaTableProps = {
  ingredients: readonly Ingredient[];
  /** Parallel to `ingredients`. With it, the table compares weights and omits baker's %. */
  scaledIngredients?: readonly Ingredient[];
};

const FLOUR_MARKER = (
  <View accessible role="img" aria-label="Flour">
    <Icon glyph={Wheat} size={16} strokeWidth={2} />
  </View>
);

export function FormulaTable({ ingredients, scaledIngredients }: FormulaTableProps): ReactNode {
  const formatter = useFormatter();
  const { textStyles } = useTheme();
  const isNarrow = useIsWindowNarrow();
  const proportions = useMemo(() => ingredients.map((item) => item.milligrams), [ingredients]);
  const weights = (scaledIngredients ?? ingredients).map((ingredient) => ingredient.milligrams);
  const percentTexts = scaledIngredients ? [] : formatPercentColumn(ingredients, formatter);
  const hasPercentColumn = percentTexts.some((text) => text !== '');

  // Each column is as wide as its longest value, so the rows align and all wrap together.
  const { value, unit } = formatter.getWeightParts(Math.max(...weights), 'tenths');
  const weightStyle = { minWidth: estimateTextWidth(value + unit) * textStyles.number.fontSize };
  const percentStyle = {
    minWidth:
      Math.max(0, ...percentTexts.map(estimateTextWidth)) * textStyles.smallNumber.fontSize + 4,
  };
  const percentLabel = hasPercentColumn ? "Baker's %" : undefined;

  return (
    <>
      <DividedCard>
        <TableHeading
          title="Formula"
          columnLabel={scaledIngredients ? 'Original · Scaled' : percentLabel}
          barValues={proportions}
        />
        {ingredients.map(({ name, milligrams, isFlour }, index) => {
          const scaled = scaledIngredients?.[index];
          return (
            <TableRow
              key={index}
              name={name}
              seriesIndex={index}
              nameSuffix={isFlour && FLOUR_MARKER}
            >
              <View style={selectStyles(styles, isNarrow ? 'stackedValues' : 'inlineValues')}>
                {scaled && <WeightText isSecondary milligrams={milligrams} />}
                <View style={weightStyle}>
                  <WeightText milligrams={scaled?.milligrams ?? milligrams} />
                </View>
                {hasPercentColumn && (
                  <Text variant="smallNumber" color="primary" align="right" style={percentStyle}>
                    {percentTexts[index]}
                  </Text>
                )}
              </View>
            </TableRow>
          );
        })}
        {scaledIngredients && (
          <TotalRow label="Total unbaked weight" milligrams={sumNumbers(weights)} />
        )}
      </DividedCard>
      {!scaledIngredients && !hasPercentColumn && <Hint icon={Wheat} text={NO_FLOUR_MESSAGE} />}
    </>
  );
}

const styles = StyleSheet.create({
  inlineValues: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedValues: { alignItems: 'flex-end' },
});
