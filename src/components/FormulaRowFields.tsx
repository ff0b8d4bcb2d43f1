import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsWindowNarrow } from '@/hooks/windowSize';
import { isBlankRow, type FormulaFormValues } from '@/lib/formulaRows';
import { MAX_INGREDIENT_NAME_LENGTH } from '@/lib/limits';
import { DecimalField, useInlineFieldWidth } from '@/ui/DecimalField';
import { FieldError } from '@/ui/FieldError';
import { FlatPressable } from '@/ui/FlatPressable';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { FlourToggle } from './FlourToggle';
import { useDecimalBinding, useNameBinding } from './formFields';
import { RowResult } from './FormulaFeedback';
import { FormulaRowActions, type FormulaRowActionsProps } from './FormulaRowActions';

/**
 * `recipe` has every field. `weights` omits cost and density, `run` also omits the flour flag, and
 * `percentages` is `weights` with amounts in baker's percent.
 */
export type FormulaVariant = 'recipe' | 'weights' | 'run' | 'percentages';

type FormulaRowFieldsProps = FormulaRowActionsProps & {
  control: Control<FormulaFormValues>;
  variant: FormulaVariant;
  onFocusField: (rowIndex: number, fieldName: 'name' | 'amount') => void;
};

export const FormulaRowFields = memo(function FormulaRowFields({
  control,
  variant,
  onFocusField,
  ...actionProps
}: FormulaRowFieldsProps): ReactNode {
  const { rowIndex } = actionProps;
  const rowPath = `ingredients.${rowIndex}` as const;
  const rowLabel = `Ingredient ${rowIndex + 1}`;
  const amountKind = variant === 'percentages' ? 'percent' : 'g';

  // A wholly blank row is ignored on save, so its fields are not required.
  const isOptional = isBlankRow(useWatch({ control, name: rowPath }));
  const name = useNameBinding(
    { control, name: `${rowPath}.name`, isOptional },
    MAX_INGREDIENT_NAME_LENGTH,
  );
  const amount = useDecimalBinding({ control, name: `${rowPath}.amount`, isOptional }, amountKind);
  const cost = useDecimalBinding({ control, name: `${rowPath}.cost`, isOptional: true }, 'price');
  const density = useDecimalBinding(
    { control, name: `${rowPath}.density`, isOptional: true },
    'density',
  );

  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const isExpanded = isDisclosureOpen || cost.error !== undefined || density.error !== undefined;
  const amountWidth = useInlineFieldWidth(amount.value);
  const isNarrow = useIsWindowNarrow();
  const disclosureLabel = variant === 'recipe' ? 'Cost, density, order' : 'Move or remove';

  return (
    <View style={styles.row}>
      <WrappingRow gap={8} style={styles.fields}>
        <FlexItem basis={100}>
          <TextField
            isInline
            label={`${rowLabel} name`}
            placeholder="Ingredient"
            onNext={() => onFocusField(rowIndex, 'amount')}
            {...name}
          />
        </FlexItem>
        <View style={{ width: amountWidth }}>
          <DecimalField
            isInline
            label={`${rowLabel} ${amountKind === 'g' ? 'grams' : 'percent'}`}
            kind={amountKind}
            onNext={() => onFocusField(rowIndex + 1, 'name')}
            {...amount}
          />
        </View>
      </WrappingRow>
      {name.error !== undefined && <FieldError message={name.error} />}
      {amount.error !== undefined && <FieldError message={amount.error} />}
      <View style={styles.summaryLine}>
        {variant !== 'run' && <FlourToggle control={control} rowIndex={rowIndex} />}
        <FlatPressable
          aria-label={`${rowLabel} ${disclosureLabel.toLowerCase()}`}
          aria-expanded={isExpanded}
          onPress={() => setIsDisclosureOpen(!isExpanded)}
          style={styles.disclosure}
        >
          <Text variant="captionBold" color="textSecondary">
            {isNarrow ? 'More' : disclosureLabel}
          </Text>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={16} />
        </FlatPressable>
        <RowResult rowIndex={rowIndex} />
      </View>
      {isExpanded && variant === 'recipe' && (
        <WrappingRow gap={8}>
          <FlexItem basis={115}>
            <DecimalField
              label="Cost per kg"
              aria-label={`${rowLabel} cost per kg`}
              kind="price"
              placeholder="Optional"
              {...cost}
            />
          </FlexItem>
          <FlexItem basis={125}>
            <DecimalField
              label="Density"
              aria-label={`${rowLabel} density`}
              kind="density"
              placeholder="Optional"
              {...density}
            />
          </FlexItem>
        </WrappingRow>
      )}
      {isExpanded && <FormulaRowActions {...actionProps} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingTop: 10, gap: 2 },
  fields: { justifyContent: 'flex-end' },
  summaryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingRight: 4,
  },
  disclosure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
