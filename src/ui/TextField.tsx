import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import type { TextVariant } from '@/theme';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { useKeyboardBarAction } from './KeyboardBar';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
    ref?: Ref<TextInput>;
    textVariant?: TextVariant;
    isOutsideCard?: boolean;
    prefix?: ReactNode;
    suffix?: ReactNode;
    onFocus?: () => void;
    onBlur?: () => void;
    /** Called by the return key and by Next on the iOS keyboard bar. */
    onNext?: () => void;
  };

export function TextField({
  label,
  isInline,
  hint,
  error,
  textVariant = 'bodyBold',
  isOutsideCard = false,
  prefix,
  suffix,
  onFocus,
  onBlur,
  onNext,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, isDark, textStyles } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useKeyboardBarAction(isFocused ? onNext : undefined);

  // lineHeight is omitted because it shifts the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = textStyles[inputProps.value ? textVariant : 'small'];
  const boxState = { outsideCard: isOutsideCard, focused: isFocused, invalid: error !== undefined };

  return (
    <Field label={label} isInline={isInline} hint={hint} error={error}>
      <View style={selectStyles(boxStyles, 'box', boxState)}>
        {prefix}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : undefined}
          onSubmitEditing={onNext}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, textStyle, style]}
          {...inputProps}
        />
        {suffix}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    paddingVertical: 6,
    color: colors.text,
  },
}));
