import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import type { MixItemKey } from '@/lib/run';
import { formatDifference } from '@/lib/runText';
import { selectStyles } from '@/lib/selectStyles';
import { useServices } from '@/state/services';
import { useFormatter, useUserSettings } from '@/state/settings';
import { useWrite } from '@/state/useWrite';
import { CheckMark } from '@/ui/CheckMark';
import { DecimalField } from '@/ui/DecimalField';
import { FieldError } from '@/ui/FieldError';
import { FittedNumber } from '@/ui/FittedNumber';
import { FlatPressable } from '@/ui/FlatPressable';
import { Text } from '@/ui/Text';

import { UnsavedNotice } from './UnsavedNotice';
import { useActualWeight } from './useActualWeight';
import { COLUMN_GAP, ROW_PADDING, useMixRowLayout } from './useMixRowLayout';

/** Every prop is referentially stable, so `memo` skips the rows that a tick does not affect. */
type MixItemRowProps = MixItemKey & {
  name: string;
  targetMilligrams: number;
  /** The largest target of the run. All rows take their layout from it. */
  maxTargetMilligrams: number;
  isAdded: boolean;
  actualMilligrams: number | null;
  isNext: boolean;
  onLayout?: ViewProps['onLayout'];
};

export const MixItemRow = memo(function MixItemRow({
  name,
  targetMilligrams,
  maxTargetMilligrams,
  isAdded,
  actualMilligrams,
  isNext,
  onLayout,
  ...itemKey
}: MixItemRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const runWrite = useWrite();
  const { playTickHaptic } = useServices();
  const { hasHaptics } = useUserSettings();
  const { fieldProps, isUnsaved, retrySave } = useActualWeight(itemKey, actualMilligrams);
  const { isStacked, fieldWidth, checkboxWidth, targetWidth } = useMixRowLayout(
    name,
    formatter.formatGramInput(maxTargetMilligrams, 'tenths'),
    fieldProps.value,
  );

  const targetText = formatter.formatGramValue(targetMilligrams, 'tenths');
  const ounceText = formatter.formatOptionalOunces(targetMilligrams);
  const color = isAdded ? 'textSecondary' : 'text';
  const showsDifference = actualMilligrams !== null && fieldProps.error === undefined && !isUnsaved;

  function toggleAdded(): void {
    const result = runWrite((store) => store.mixes.setItemAdded(itemKey, !isAdded));
    if (result.ok && !isAdded && hasHaptics) playTickHaptic();
  }

  return (
    <View onLayout={onLayout} style={selectStyles(styles, 'row', { nextRow: isNext })}>
      <FlatPressable
        role="checkbox"
        aria-label={`${name}, ${targetText} g`}
        aria-checked={isAdded}
        onPress={toggleAdded}
        style={[styles.checkbox, { width: checkboxWidth }]}
      >
        <CheckMark isChecked={isAdded} />
        <View style={styles.target}>
          <Text variant="bodyBold" color={color}>
            {name}
            {isNext && <Text variant="label">{'\u2002Next'}</Text>}
          </Text>
          <FittedNumber
            variant="largeNumber"
            color={color}
            maxWidth={targetWidth}
            parts={[{ value: targetText, unit: 'g' }]}
          />
          {ounceText !== null && (
            <Text variant="caption" color="textSecondary">
              {ounceText}
            </Text>
          )}
        </View>
      </FlatPressable>
      <View style={isStacked ? styles.stackedActual : { width: fieldWidth }}>
        <View style={{ width: fieldWidth }}>
          <DecimalField
            isInline
            kind="actualGrams"
            label={`${name} actual grams`}
            placeholder="Actual g"
            showsUnit={fieldProps.value !== ''}
            {...fieldProps}
          />
        </View>
        {showsDifference && (
          <Text variant="smallNumber" color="textSecondary" align="right" style={styles.difference}>
            {formatDifference(actualMilligrams, targetMilligrams, formatter)}
          </Text>
        )}
      </View>
      {(fieldProps.error !== undefined || isUnsaved) && (
        <View style={styles.messages}>
          {fieldProps.error !== undefined && <FieldError message={fieldProps.error} />}
          {isUnsaved && <UnsavedNotice onRetry={retrySave} />}
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: COLUMN_GAP,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 6,
  },
  nextRow: { backgroundColor: colors.accentContainer },
  checkbox: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    paddingVertical: 7,
  },
  target: { flex: 1 },
  stackedActual: {
    width: '100%',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingBottom: 6,
  },
  difference: { paddingRight: 10 },
  messages: { width: '100%', gap: 4, paddingBottom: 4 },
}));
