import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StorageError } from '@/lib/storageError';
import { useServices } from '@/state/services';
import { useSetSnackbar } from '@/state/snackbar';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Hint } from '@/ui/Hint';
import { IllustratedCard } from '@/ui/IllustratedCard';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { AppFrame } from './AppFrame';

function describeError(error: Error): { title: string; message: string; offersErase: boolean } {
  if (!(error instanceof StorageError)) {
    return {
      title: 'Something went wrong',
      message: 'Your saved recipes, runs and ticks are still on this phone.',
      offersErase: false,
    };
  }
  if (error.code === 'newerSchema') {
    return {
      title: 'Update Evenbatch',
      message:
        'Your data was saved by a newer version. Update the app to open it. Nothing has been changed.',
      offersErase: true,
    };
  }
  return {
    title: "Can't read your data",
    message:
      'The data file is damaged, or the phone is out of space. Nothing has been erased. ' +
      'If trying again does not help, start over and restore a backup in Settings.',
    offersErase: true,
  };
}

function ErrorContent({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { deleteDatabase } = useServices();
  const setSnackbar = useSetSnackbar();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const { title, message, offersErase } = describeError(error);
  const retryAction = { label: 'Try again', onPress: () => void retry() };
  const eraseAction = { label: 'Erase and start over', onPress: () => setIsConfirmingErase(true) };

  function eraseDatabase(): void {
    try {
      deleteDatabase();
      void retry();
    } catch {
      setSnackbar({
        text: "Couldn't erase the data. Restart the app and try again.",
        isError: true,
      });
    }
  }

  return (
    <ScreenLayout overline="Something needs a look" title="Evenbatch" backButton="none">
      <ScreenBody>
        <IllustratedCard
          illustration="crackedBowl"
          title={title}
          message={message}
          actions={offersErase ? [retryAction, eraseAction] : [retryAction]}
        />
        <SafeAreaView edges={['bottom']}>
          <Hint text={`Details: ${error.message}`} />
        </SafeAreaView>
      </ScreenBody>
      {isConfirmingErase && (
        <ConfirmSheet
          title="Erase all data?"
          message="Every recipe, run and history entry on this phone will be gone for good."
          confirmLabel="Erase everything"
          onConfirm={eraseDatabase}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </ScreenLayout>
  );
}

/** The root error boundary, for render errors and for a database that cannot be opened or read. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorContent {...props} />
    </AppFrame>
  );
}
