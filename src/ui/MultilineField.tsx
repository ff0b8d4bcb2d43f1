import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

/** The remaining character count at which the counter appears. */
const COUNTER_THRESHOLD = 200;

export function MultilineField({ hint, ...props }: TextFieldProps & { value: string }): ReactNode {
  const remainingCount = Math.max((props.maxLength ?? Infinity) - props.value.length, 0);
  const counterText = `${remainingCount} ${remainingCount === 1 ? 'character' : 'characters'} left`;
  return (
    <TextField
      multiline
      textVariant="small"
      returnKeyType="default"
      textAlignVertical="top"
      hint={remainingCount <= COUNTER_THRESHOLD ? counterText : hint}
      style={styles.input}
      {...props}
    />
  );
}

// maxHeight keeps the whole field above the keyboard; longer text scrolls inside it.
const styles = StyleSheet.create({
  input: { minHeight: 84, maxHeight: 150, paddingTop: 10, paddingBottom: 10 },
});
