import type { ReactNode } from 'react';

import type { BackupController } from '@/state/useBackup';
import { BusyOverlay } from '@/ui/BusyOverlay';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Sheet } from '@/ui/Sheet';

import { RestoreReviewSheet } from './RestoreReviewSheet';

/** Shows the current step of an export or a restore. */
export function BackupSheets({ step, applyBackup, dismissStep }: BackupController): ReactNode {
  switch (step.status) {
    case 'idle':
      return null;
    case 'busy':
      return <BusyOverlay label={step.label} />;
    case 'reviewing':
      return (
        <RestoreReviewSheet
          backup={step.backup}
          plan={step.plan}
          onRestore={applyBackup}
          onClose={dismissStep}
        />
      );
    case 'failed':
      return (
        <Sheet
          title={step.title}
          footer={<Button variant="outlined" label="OK" onPress={dismissStep} />}
          onClose={dismissStep}
        >
          <Card variant="error">
            <FieldError message={step.message} />
          </Card>
        </Sheet>
      );
  }
}
