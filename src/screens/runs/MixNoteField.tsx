import { memo, type ReactNode } from 'react';

import { MAX_NOTE_LENGTH } from '@/lib/limits';
import type { MixKey } from '@/lib/run';
import { useAutosavedText } from '@/state/useAutosavedText';
import { MultilineField } from '@/ui/MultilineField';

import { UnsavedNotice } from './UnsavedNotice';

/** Saves every keystroke. After a failed write the typed text stays, with a retry button. */
export const MixNoteField = memo(function MixNoteField({
  storedText,
  ...mixKey
}: MixKey & { storedText: string }): ReactNode {
  const { text, isUnsaved, saveText } = useAutosavedText(
    `${mixKey.runId}/${mixKey.mixIndex}/note`,
    storedText,
    (store, newText) => store.mixes.setMixNote(mixKey, newText),
  );

  return (
    <>
      <MultilineField
        isOutsideCard
        label={`Notes for mix ${mixKey.mixIndex + 1}`}
        placeholder="Anything different about this mix?"
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={saveText}
      />
      {isUnsaved && <UnsavedNotice onRetry={() => saveText(text)} />}
    </>
  );
});
