import { useRef } from 'react';

import { parseGramInput } from '@/lib/decimalInput';
import { createSuccess, type Result } from '@/lib/result';
import type { MixItemKey } from '@/lib/run';
import { useFormatter } from '@/state/settings';
import { useAutosavedText } from '@/state/useAutosavedText';

type ActualWeight = {
  fieldProps: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
  isUnsaved: boolean;
  retrySave: () => void;
};

/** Blank text is valid and clears the weight. */
function parseActualWeight(
  text: string,
  locale: string,
): Result<number | null, { message: string }> {
  return text.trim() === '' ? createSuccess(null) : parseGramInput(text, locale, 'actualGrams');
}

/**
 * Saves each valid keystroke of an actual weight. Invalid text restores the value from before the
 * edit, so that typing "715000" does not leave its valid prefix, 71,500 g, in storage.
 */
export function useActualWeight(
  itemKey: MixItemKey,
  storedMilligrams: number | null,
): ActualWeight {
  const { formatGramInput, locale } = useFormatter();
  const milligramsBeforeEditRef = useRef(storedMilligrams);
  const { text, isUnsaved, saveText } = useAutosavedText(
    `${itemKey.runId}/${itemKey.mixIndex}/${itemKey.ingredientIndex}`,
    storedMilligrams === null ? '' : formatGramInput(storedMilligrams, 'tenths'),
    (store, newText) => {
      const newWeight = parseActualWeight(newText, locale);
      store.mixes.setActualWeight(
        itemKey,
        newWeight.ok ? newWeight.value : milligramsBeforeEditRef.current,
      );
    },
  );
  const weight = parseActualWeight(text, locale);

  function endEdit(): void {
    if (!isUnsaved) milligramsBeforeEditRef.current = storedMilligrams;
  }

  return {
    fieldProps: {
      value: text,
      error: weight.ok ? undefined : weight.error.message,
      onChangeText: saveText,
      onBlur: endEdit,
    },
    isUnsaved,
    retrySave: () => saveText(text),
  };
}
