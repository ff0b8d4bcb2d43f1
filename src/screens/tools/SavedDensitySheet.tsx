import type { ReactNode } from 'react';

import { useSavedDensities } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { GroupedItem } from '@/ui/GroupedItem';
import { IllustratedCard } from '@/ui/IllustratedCard';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { VirtualList } from '@/ui/VirtualList';

type SavedDensitySheetProps = {
  onSelect: (gramsPerMilliliter: number) => void;
  onClose: () => void;
};

export function SavedDensitySheet({ onSelect, onClose }: SavedDensitySheetProps): ReactNode {
  const { formatNumber } = useFormatter();
  const densities = useSavedDensities();
  return (
    <Sheet title="Your saved densities" hasOwnScrolling={densities.length > 0} onClose={onClose}>
      {densities.length > 0 ? (
        <VirtualList
          data={densities}
          renderItem={({ item, index }) => (
            <GroupedItem isFirst={index === 0} isLast={index === densities.length - 1}>
              <ListRow
                title={item.name}
                detail={`${formatNumber(item.gramsPerMilliliter, 0, 4)} g/ml`}
                onPress={() => onSelect(item.gramsPerMilliliter)}
              />
            </GroupedItem>
          )}
        />
      ) : (
        <IllustratedCard
          illustration="jug"
          title="None saved yet"
          message="Give an ingredient a density in the recipe editor, and you can pick it here."
          actions={[{ label: 'Type one in', onPress: onClose }]}
        />
      )}
    </Sheet>
  );
}
