import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import { OUTLINE_WIDTH, RADII } from '@/theme';

import { FlatPressable } from './FlatPressable';
import { WrappingRow } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type ActionChipProps = AccessibilityProps & {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Draws an outlined key, for a chip that types into a field. */
  isKey?: boolean;
  trailingIcon?: IconGlyph;
};

export function ActionChip({
  label,
  onPress,
  isSelected = false,
  isKey = false,
  trailingIcon,
  ...accessibilityProps
}: ActionChipProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatPressable
      aria-label={label}
      onPress={onPress}
      style={selectStyles(styles, 'chip', { selectedChip: isSelected, key: isKey })}
      {...accessibilityProps}
    >
      <Text variant="smallButton" color={isSelected ? 'onAccent' : 'text'} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} size={16} />}
    </FlatPressable>
  );
}

export type Choice<Value> = { value: Value; label: string };

type ChoiceChipsProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <WrappingRow role="radiogroup" aria-label={label} gap={5}>
      {choices.map((choice) => (
        <ActionChip
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </WrappingRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 5,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.surfaceMuted,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  key: {
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.onAccent, backgroundColor: colors.accent },
}));
