import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { JustifiedRow } from '@/ui/Flex';

/** Stays beside a field whose write failed, after the snackbar has timed out. */
export function UnsavedNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <JustifiedRow>
      <FieldError message="Not saved yet" />
      <Button layout="compact" variant="outlined" label="Save again" onPress={onRetry} />
    </JustifiedRow>
  );
}
