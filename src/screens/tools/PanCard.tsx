import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDecimalField } from '@/components/formFields';
import {
  createPanFields,
  formatPanArea,
  parsePanFields,
  type Pan,
  type PanFields,
} from '@/lib/pan';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/Card';
import { ActionChip, ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { FlatPressable } from '@/ui/FlatPressable';
import { FlexItem, JustifiedRow, WrappingRow } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { PanSizeSheet } from './PanSizeSheet';

export type PanFormValues = { sourcePan: PanFields; targetPan: PanFields };

const SHAPE_CHOICES: Choice<Pan['shape']>[] = [
  { value: 'round', label: 'Round' },
  { value: 'rectangle', label: 'Rectangle' },
];
const DIMENSIONS_BY_SHAPE = { round: ['diameter'], rectangle: ['width', 'length'] } as const;

export function PanCard({ name, title }: { name: keyof PanFormValues; title: string }): ReactNode {
  const formatter = useFormatter();
  const { control, setValue } = useFormContext<PanFormValues>();
  const [isPickingSize, setIsPickingSize] = useState(false);
  const fields = useWatch({ control, name });
  const pan = parsePanFields(fields, formatter.locale);
  const otherUnit = fields.unit === 'cm' ? 'in' : 'cm';

  function selectSize(size: Pan): void {
    setValue(name, createPanFields(size, formatter.locale));
    setIsPickingSize(false);
  }

  const unitToggle = (
    <FlatPressable
      aria-label={`${title} unit, ${fields.unit}`}
      accessibilityHint={`Changes to ${otherUnit}`}
      onPress={() => setValue(`${name}.unit`, otherUnit)}
      style={styles.unitToggle}
    >
      <Text variant="smallBold" color="primary">
        {fields.unit}
      </Text>
      <Icon glyph={ChevronsUpDown} color="primary" size={14} />
    </FlatPressable>
  );

  return (
    <Card>
      <JustifiedRow>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {pan && (
          <Text variant="smallNumber" color="textSecondary">
            {formatPanArea(pan, pan.unit, formatter)}
          </Text>
        )}
      </JustifiedRow>
      <WrappingRow gap={6}>
        <FlexItem basis={170} grow={2}>
          <ChoiceChips
            label={`${title} shape`}
            choices={SHAPE_CHOICES}
            value={fields.shape}
            onChange={(shape) => setValue(`${name}.shape`, shape)}
          />
        </FlexItem>
        <ActionChip
          label="Sizes"
          aria-label={`${title} sizes`}
          trailingIcon={ChevronDown}
          onPress={() => setIsPickingSize(true)}
        />
      </WrappingRow>
      <WrappingRow>
        {DIMENSIONS_BY_SHAPE[fields.shape].map((dimension) => (
          <FlexItem key={dimension} basis={115}>
            <FormDecimalField
              control={control}
              name={`${name}.${dimension}`}
              kind={fields.unit}
              label={dimension}
              aria-label={`${title} ${dimension}`}
              suffix={unitToggle}
            />
          </FlexItem>
        ))}
      </WrappingRow>
      {isPickingSize && (
        <PanSizeSheet title={title} onSelect={selectSize} onClose={() => setIsPickingSize(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  unitToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingRight: 8,
  },
});
