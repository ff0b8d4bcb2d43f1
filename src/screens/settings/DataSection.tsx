import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import { useSetSnackbar } from '@/state/snackbar';
import { useBackup } from '@/state/useBackup';
import { useSingleWrite } from '@/state/useWrite';
import { DividedCard } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { BackupSheets } from './BackupSheets';

export function DataSection(): ReactNode {
  const rootNavigation = useNavigation('/');
  const runWrite = useSingleWrite();
  const setSnackbar = useSetSnackbar();
  const backup = useBackup();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearAllData(): void {
    if (!runWrite((store) => store.userData.clearUserData()).ok) return;
    setSnackbar({ text: 'All data cleared' });
    rootNavigation.dispatch(CommonActions.reset({ routes: [{ name: 'index' }] }));
  }

  return (
    <Section title="Your data">
      <DividedCard>
        <ListRow
          icon={Upload}
          title="Export backup"
          detail="One file with everything"
          onPress={backup.exportBackup}
        />
        <ListRow
          icon={Download}
          title="Restore backup"
          detail="Adds what is missing here"
          onPress={backup.chooseBackup}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title="Clear all data"
          onPress={() => setIsConfirmingClear(true)}
        />
      </DividedCard>
      <BackupSheets {...backup} />
      {isConfirmingClear && (
        <ConfirmSheet
          title="Clear all data?"
          message="Every recipe, run and history entry on this phone will be gone for good, and settings go back to their defaults. Export a backup first if you may want them again."
          confirmLabel="Clear everything"
          onConfirm={clearAllData}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Section>
  );
}
