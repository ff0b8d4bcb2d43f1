import { useNavigation } from 'expo-router';
import { TabActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { formatCalendarDate } from '@/lib/dates';
import type { HistoryEntry } from '@/lib/history';
import { useHistoryCount, useHistoryList } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { IllustratedCard } from '@/ui/IllustratedCard';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { VirtualList } from '@/ui/VirtualList';

import { HistoryListItem } from './HistoryListItem';
import { useDeleteHistoryEntry } from './useDeleteHistoryEntry';

function areOnSameDay(entry: HistoryEntry, otherEntry: HistoryEntry | undefined): boolean {
  return (
    otherEntry !== undefined &&
    formatCalendarDate(entry.createdAt) === formatCalendarDate(otherEntry.createdAt)
  );
}

export function HistoryScreen(): ReactNode {
  const { formatCountedNoun } = useFormatter();
  const navigation = useNavigation();
  const deleteEntry = useDeleteHistoryEntry();
  const entryCount = useHistoryCount();
  const { items: entries, loadMoreItems } = useHistoryList();
  return (
    <ScreenLayout
      overline={formatCountedNoun(entryCount, 'entry', 'entries')}
      title="History"
      backButton="none"
    >
      {entryCount > 0 ? (
        <VirtualList
          data={entries}
          keyExtractor={(entry) => entry.id}
          onEndReached={loadMoreItems}
          renderItem={({ item, index }) => (
            <HistoryListItem
              entry={item}
              onDelete={deleteEntry}
              isFirstOfDay={!areOnSameDay(item, entries[index - 1])}
              isLastOfDay={!areOnSameDay(item, entries[index + 1])}
            />
          )}
        />
      ) : (
        <ScreenBody>
          <IllustratedCard
            illustration="notebook"
            title="No history yet"
            message="Save a scaled recipe, a yield plan, a pan change or a cost, and you will find it here."
            actions={[
              {
                label: 'Open Tools',
                onPress: () => navigation.dispatch(TabActions.jumpTo('(tools)')),
              },
            ]}
          />
        </ScreenBody>
      )}
    </ScreenLayout>
  );
}
