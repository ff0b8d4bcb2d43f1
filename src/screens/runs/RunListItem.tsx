import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';

import { openRun } from '@/hooks/navigation';
import { formatTimeOrDay } from '@/lib/dates';
import type { Run } from '@/lib/run';
import { formatMixCount, formatProgress } from '@/lib/runText';
import { useFormatter } from '@/state/settings';
import type { BadgeProps } from '@/ui/Badge';
import { SummaryCard } from '@/ui/SummaryCard';

import { MixProgressBar } from './MixProgressBar';

const STATE_BADGES: Record<Run['state'], BadgeProps> = {
  active: { label: 'Active', variant: 'primary' },
  complete: { label: 'Complete', variant: 'success', icon: Check },
};
const EXAMPLE_BADGE: BadgeProps = { label: 'Example', variant: 'neutral' };

export const RunListItem = memo(function RunListItem({ run }: { run: Run }): ReactNode {
  const formatter = useFormatter();
  const portionsText = `${formatter.formatCount(run.portionCount)} × ${formatter.formatWeight(run.portionMilligrams)}`;
  return (
    <SummaryCard
      title={run.name}
      subtitle={`${portionsText} unbaked weight · ${formatMixCount(run.mixCount, formatter)}`}
      badges={run.isExample ? [EXAMPLE_BADGE, STATE_BADGES[run.state]] : [STATE_BADGES[run.state]]}
      figure={formatProgress(run)}
      figureLabel="added"
      timeText={formatTimeOrDay(run.updatedAt, formatter.locale)}
      onPress={() => openRun(run.id)}
    >
      <MixProgressBar fillRatios={run.addedCounts.map((count) => count / run.ingredients.length)} />
    </SummaryCard>
  );
});
