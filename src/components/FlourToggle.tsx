import Check from 'lucide-react-native/icons/check';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { createStylesHook } from '@/hooks/useTheme';
import type { FormulaFormValues } from '@/lib/formulaRows';
import { selectStyles } from '@/lib/selectStyles';
import { RADII } from '@/theme';
import { FlatPressable } from '@/ui/FlatPressable';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

type FlourToggleProps = { control: Control<FormulaFormValues>; rowIndex: number };

export function FlourToggle({ control, rowIndex }: FlourToggleProps): ReactNode {
  const styles = useStyles();
  const {
    field: { value: isFlour, onChange },
  } = useController({ control, name: `ingredients.${rowIndex}.isFlour` });
  const color = isFlour ? 'onAccent' : 'textSecondary';
  return (
    <FlatPressable
      role="checkbox"
      aria-label={`Ingredient ${rowIndex + 1} is flour`}
      aria-checked={isFlour}
      onPress={() => onChange(!isFlour)}
      style={styles.touchArea}
    >
      <Row gap={4} style={selectStyles(styles, 'chip', { checkedChip: isFlour })}>
        <Icon glyph={isFlour ? Check : Wheat} color={color} size={15} />
        <Text variant="badge" color={color}>
          Flour
        </Text>
      </Row>
    </FlatPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: RADII.full,
  },
  checkedChip: { borderColor: colors.onAccent, backgroundColor: colors.accent },
}));
