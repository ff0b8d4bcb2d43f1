import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';
import { getDecimalRules, type DecimalKind } from '@/lib/decimalRules';
import { estimateTextWidth } from '@/lib/textWidth';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export type DecimalFieldProps = TextFieldProps & { kind: DecimalKind; showsUnit?: boolean };

// With a returnKeyType, iOS adds its own toolbar to a number pad, in addition to KeyboardBar.
const PLATFORM_PROPS = Platform.OS === 'ios' ? { returnKeyType: undefined } : {};

/** A text field with the keypad and unit of `kind`. It does not parse its text. */
export function DecimalField({
  kind,
  showsUnit = true,
  style,
  ...props
}: DecimalFieldProps): ReactNode {
  const { unit, maxDecimalCount } = getDecimalRules(kind);
  const hasUnit = showsUnit && unit !== '';
  return (
    <TextField
      textVariant="number"
      inputMode={maxDecimalCount === 0 ? 'numeric' : 'decimal'}
      autoCorrect={false}
      suffix={
        hasUnit && (
          <Text variant="smallBold" color="textSecondary" aria-hidden style={styles.unit}>
            {unit}
          </Text>
        )
      }
      style={[hasUnit && styles.inputBeforeUnit, props.isInline && styles.inlineInput, style]}
      {...PLATFORM_PROPS}
      {...props}
    />
  );
}

/** The padding and border of an inline field. */
const INLINE_FIELD_INSET = 28;
const MIN_INLINE_TEXT = '000.0';

/** The width at which an inline DecimalField shows all of `text`. */
export function useInlineFieldWidth(text: string): number {
  const { number, smallBold } = useTheme().textStyles;
  const textWidth = Math.max(estimateTextWidth(text), estimateTextWidth(MIN_INLINE_TEXT));
  const fieldWidth = textWidth * number.fontSize + smallBold.fontSize + INLINE_FIELD_INSET;
  return Math.min(Math.ceil(fieldWidth), useContentWidth());
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: 10 },
  inputBeforeUnit: { paddingRight: 5 },
  inlineInput: { paddingLeft: 6, textAlign: 'right' },
});
