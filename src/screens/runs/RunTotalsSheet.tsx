import type { ReactNode } from 'react';

import { TotalRow } from '@/components/TotalRow';
import { WeightText } from '@/components/WeightText';
import type { Run } from '@/lib/run';
import { formatMixCount, formatSheetWeight } from '@/lib/runText';
import { calculateRunTotals } from '@/lib/runTotals';
import { sumNumbers } from '@/lib/weight';
import { useAllMixes } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { DividedCard } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { TableHeading, TableRow } from '@/ui/Table';

export function RunTotalsSheet({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const formatter = useFormatter();
  const totals = calculateRunTotals(run.ingredients, useAllMixes(run));
  const weights = totals.map((total) => total.totalMilligrams);
  return (
    <Sheet title="Run totals" onClose={onClose}>
      <DividedCard>
        <TableHeading
          title="To fetch"
          columnLabel={`For ${formatMixCount(run.mixCount, formatter)}`}
          barValues={weights}
        />
        {totals.map(({ name, totalMilligrams, remainingMilligrams }, index) => (
          <TableRow
            key={index}
            name={name}
            seriesIndex={index}
            detail={
              remainingMilligrams === 0
                ? 'All added'
                : `${formatSheetWeight(remainingMilligrams, formatter)} still to add`
            }
          >
            <WeightText leadsWithGrams milligrams={totalMilligrams} />
          </TableRow>
        ))}
        <TotalRow leadsWithGrams label="Run unbaked weight" milligrams={sumNumbers(weights)} />
      </DividedCard>
    </Sheet>
  );
}
