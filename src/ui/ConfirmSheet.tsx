import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="outlined" onPress={onCancel} />
    </Sheet>
  );
}
