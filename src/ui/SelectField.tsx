import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, useFieldBoxStyles } from './Field';
import { FlatPressable } from './FlatPressable';
import { FlexItem } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

type SelectFieldProps = {
  label: string;
  /** The selected option, or a prompt when `isEmpty`. */
  text: string;
  isEmpty?: boolean;
  onPress: () => void;
};

/** A field that opens a sheet of options. */
export function SelectField({
  label,
  text,
  isEmpty = false,
  onPress,
}: SelectFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field label={label}>
      <FlatPressable
        aria-label={`${label}, ${text}`}
        onPress={onPress}
        style={[boxStyles.box, styles.box]}
      >
        <FlexItem>
          <Text
            variant={isEmpty ? 'small' : 'bodyBold'}
            color={isEmpty ? 'textSecondary' : 'text'}
            numberOfLines={2}
          >
            {text}
          </Text>
        </FlexItem>
        <Icon glyph={ChevronDown} size={20} />
      </FlatPressable>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { gap: 8, paddingHorizontal: 13, paddingVertical: 6 } });
