import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { NameSheet } from '@/components/NameSheet';
import { MAX_RUN_COUNT } from '@/lib/limits';
import type { Run } from '@/lib/run';
import { DividedCard } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { RunTotalsSheet } from './RunTotalsSheet';
import type { RunActions, RunSheetName } from './useRunActions';

type RunSheetsProps = {
  run: Run;
  actions: RunActions;
  openSheet: RunSheetName;
  onOpenSheet: (sheetName: RunSheetName | null) => void;
};

/** The run menu and the bottom sheets that it leads to. */
export function RunSheets({ run, actions, openSheet, onOpenSheet }: RunSheetsProps): ReactNode {
  function closeSheet(): void {
    onOpenSheet(null);
  }

  switch (openSheet) {
    case 'menu':
      return (
        <Sheet title={run.name} onClose={closeSheet}>
          <DividedCard>
            <ListRow
              icon={ShoppingBasket}
              title="Run totals"
              detail="What to fetch and what is left"
              onPress={() => onOpenSheet('totals')}
            />
            <ListRow
              icon={Share}
              title="Share full sheet"
              detail="Every mix, tick and note"
              onPress={actions.shareRun}
            />
            <ListRow
              icon={Repeat}
              title="Repeat as fresh run"
              detail="Same weights, nothing ticked"
              onPress={actions.repeatRun}
            />
            {!run.isExample && (
              <ListRow icon={Pencil} title="Rename" onPress={() => onOpenSheet('rename')} />
            )}
            <ListRow
              isDestructive
              icon={Trash}
              title="Delete"
              onPress={() => onOpenSheet('confirmDelete')}
            />
          </DividedCard>
        </Sheet>
      );
    case 'totals':
      return <RunTotalsSheet run={run} onClose={closeSheet} />;
    case 'rename':
      return (
        <NameSheet
          title="Rename run"
          fieldLabel="Run name"
          initialName={run.name}
          onSave={actions.renameRun}
          onClose={closeSheet}
        />
      );
    case 'confirmReplace':
      return (
        <ConfirmSheet
          title="Replace this run?"
          message={`You have ${MAX_RUN_COUNT} saved runs, which is the limit. The fresh run can take this one's place, but its ticks, actual weights and notes will be lost.`}
          confirmLabel="Replace"
          onConfirm={actions.replaceRun}
          onCancel={closeSheet}
        />
      );
    case 'confirmDelete':
      return (
        <ConfirmSheet
          title="Delete this run?"
          message="Its ticks, actual weights and notes will be gone for good. Your recipes are kept."
          confirmLabel="Delete run"
          onConfirm={actions.deleteRun}
          onCancel={closeSheet}
        />
      );
  }
}
