import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coins from 'lucide-react-native/icons/coins';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Scaling from 'lucide-react-native/icons/scaling';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openRecipe } from '@/hooks/navigation';
import { formatDayHeading } from '@/lib/dates';
import type { LinkedHistoryEntry } from '@/lib/history';
import { describeHistoryDetails, getHistoryTitle } from '@/lib/historyText';
import { useFormatter } from '@/state/settings';
import { FlexItem, Row } from '@/ui/Flex';
import { GroupedItem } from '@/ui/GroupedItem';
import { PlainIconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

const KIND_ICONS = { scale: Scaling, yield: LayoutGrid, pan: CircleDashed, cost: Coins };

type HistoryListItemProps = {
  entry: LinkedHistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onDelete: (entry: LinkedHistoryEntry) => void;
};

export const HistoryListItem = memo(function HistoryListItem({
  entry,
  isFirstOfDay,
  isLastOfDay,
  onDelete,
}: HistoryListItemProps): ReactNode {
  const { details, linkedRecipeId } = entry;
  const title = getHistoryTitle(details);
  const description = describeHistoryDetails(details, useFormatter());
  return (
    <>
      {isFirstOfDay && (
        <Text role="heading" variant="label" style={styles.dayHeading}>
          {formatDayHeading(entry.createdAt)}
        </Text>
      )}
      <GroupedItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <Row gap={0} style={styles.row}>
          <FlexItem>
            <ListRow
              icon={KIND_ICONS[details.kind]}
              title={title}
              detail={linkedRecipeId === null ? `${description}\nRecipe deleted` : description}
              trailing={null}
              onPress={linkedRecipeId === null ? undefined : () => openRecipe(linkedRecipeId)}
            />
          </FlexItem>
          <PlainIconButton
            label={`Delete entry ${title}`}
            icon={Trash}
            onPress={() => onDelete(entry)}
          />
        </Row>
      </GroupedItem>
    </>
  );
});

const styles = StyleSheet.create({ dayHeading: { paddingBottom: 6 }, row: { paddingRight: 6 } });
