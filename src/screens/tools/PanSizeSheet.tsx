import type { ReactNode } from 'react';

import { PAN_SIZE_GROUPS } from '@/data/panSizes';
import { formatPan, type Pan } from '@/lib/pan';
import { useFormatter } from '@/state/settings';
import { ActionChip } from '@/ui/ChoiceChips';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

type PanSizeSheetProps = { title: string; onSelect: (pan: Pan) => void; onClose: () => void };

export function PanSizeSheet({ title, onSelect, onClose }: PanSizeSheetProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Sheet title={`${title} size`} onClose={onClose}>
      {PAN_SIZE_GROUPS.map((group) => (
        <Section key={group.title} title={group.title}>
          <WrappingRow gap={6}>
            {group.sizes.map(({ pan }, index) => (
              <FlexItem key={index} basis={130}>
                <ActionChip isKey label={formatPan(pan, formatter)} onPress={() => onSelect(pan)} />
              </FlexItem>
            ))}
          </WrappingRow>
        </Section>
      ))}
    </Sheet>
  );
}
