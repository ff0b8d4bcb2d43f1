import type { ReactNode } from 'react';

import { MAX_RUN_COUNT } from '@/lib/limits';
import type { RestorePlan } from '@/lib/restorePlan';
import type { UserData } from '@/lib/userData';
import { useFormatter } from '@/state/settings';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { DividedCard } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Hint } from '@/ui/Hint';
import { Sheet } from '@/ui/Sheet';
import { TableRow } from '@/ui/Table';

const RECORD_TYPES = [
  { key: 'recipes', name: 'Recipes' },
  { key: 'runs', name: 'Runs' },
  { key: 'historyEntries', name: 'History entries' },
] as const;

type RestoreReviewSheetProps = {
  backup: UserData;
  plan: RestorePlan;
  onRestore: () => void;
  onClose: () => void;
};

export function RestoreReviewSheet({
  backup,
  plan,
  onRestore,
  onClose,
}: RestoreReviewSheetProps): ReactNode {
  const { formatCount, formatCountedNoun } = useFormatter();
  const { additions, restoresSettings, omittedRunCount } = plan;
  const hasChanges = restoresSettings || RECORD_TYPES.some(({ key }) => additions[key].length > 0);
  const restoreLabel = omittedRunCount > 0 ? 'Restore without runs' : 'Restore';

  return (
    <Sheet
      title={hasChanges ? 'Restore this backup?' : 'Nothing to add'}
      footer={
        hasChanges ? (
          <Button label={restoreLabel} onPress={onRestore} />
        ) : (
          <Button variant="outlined" label="OK" onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      {omittedRunCount > 0 && (
        <FieldError
          message={`Adding ${formatCountedNoun(omittedRunCount, 'run')} would pass the limit of ${MAX_RUN_COUNT}. To get the runs too, delete some here and restore again.`}
        />
      )}
      <DividedCard>
        {RECORD_TYPES.map(({ key, name }) => {
          const addedCount = additions[key].length;
          const existingCount =
            backup[key].length - addedCount - (key === 'runs' ? omittedRunCount : 0);
          const existingText =
            existingCount > 0 ? `, ${formatCount(existingCount)} already here` : '';
          return (
            <TableRow
              key={key}
              name={name}
              detail={`${formatCount(backup[key].length)} in the backup${existingText}`}
            >
              <Badge
                variant={addedCount > 0 ? 'success' : 'neutral'}
                label={`Adds ${formatCount(addedCount)}`}
              />
            </TableRow>
          );
        })}
        <TableRow name="Settings">
          <Badge
            variant={restoresSettings ? 'success' : 'neutral'}
            label={restoresSettings ? 'From the backup' : 'Keeps yours'}
          />
        </TableRow>
      </DividedCard>
      <Hint text="Anything already on this phone is left as it is." />
    </Sheet>
  );
}
