import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/state/settings';
import { Text } from '@/ui/Text';

type WeightTextProps = {
  milligrams: number;
  /** Leads with grams whatever the display unit, as a Mix sheet does. */
  leadsWithGrams?: boolean;
  isSecondary?: boolean;
};

/** A read-only weight at the end of a row. It never shrinks or wraps. */
export const WeightText = memo(function WeightText({
  milligrams,
  leadsWithGrams = false,
  isSecondary = false,
}: WeightTextProps): ReactNode {
  const formatter = useFormatter();
  const { value, unit, gramText } = formatter.getWeightParts(milligrams, 'tenths');
  const conversionText = leadsWithGrams ? formatter.formatOptionalOunces(milligrams) : gramText;
  const color = isSecondary ? 'textSecondary' : 'text';
  return (
    <View style={styles.container}>
      <Text variant={isSecondary ? 'smallNumber' : 'number'} color={color}>
        {leadsWithGrams ? formatter.formatGramValue(milligrams, 'tenths') : value}
        <Text variant="smallNumber" color={color}>{` ${leadsWithGrams ? 'g' : unit}`}</Text>
      </Text>
      {conversionText !== null && (
        <Text variant="caption" color="textSecondary">
          {conversionText}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { alignItems: 'flex-end', marginLeft: 'auto' } });
