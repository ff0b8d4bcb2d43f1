import { useRef, useState } from 'react';

import { parseGramInput } from '@/lib/decimalInput';
import { getValueOrNull } from '@/lib/result';
import type { MixItemKey } from '@/lib/run';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/useWrite';

type ActualWeight = {
  fieldProps: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
  /** True after a failed write, until a later one succeeds. */
  isUnsaved: boolean;
  retrySave: () => void;
};

/**
 * Saves each valid keystroke of an actual weight. Invalid text restores the value from before the
 * edit, so that typing "715000" does not leave its valid prefix, 71,500 g, in storage.
 */
export function useActualWeight(
  itemKey: MixItemKey,
  storedMilligrams: number | null,
): ActualWeight {
  const { formatGramInput, locale } = useFormatter();
  const runWrite = useWrite();
  const [text, setText] = useState(() =>
    storedMilligrams === null ? '' : formatGramInput(storedMilligrams, 'tenths'),
  );
  const [error, setError] = useState<string>();
  const [isUnsaved, setIsUnsaved] = useState(false);
  const milligramsBeforeEditRef = useRef(storedMilligrams);

  function saveMilligrams(milligrams: number | null): void {
    setIsUnsaved(!runWrite((store) => store.mixes.setActualWeight(itemKey, milligrams)).ok);
  }

  function saveText(newText: string): void {
    const weight = parseGramInput(newText, locale, 'actualGrams');
    const isInvalid = !weight.ok && weight.error.code !== 'blank';
    setText(newText);
    setError(isInvalid ? weight.error.message : undefined);
    saveMilligrams(isInvalid ? milligramsBeforeEditRef.current : getValueOrNull(weight));
  }

  function endEdit(): void {
    if (!isUnsaved) milligramsBeforeEditRef.current = storedMilligrams;
  }

  return {
    fieldProps: { value: text, error, onChangeText: saveText, onBlur: endEdit },
    isUnsaved,
    retrySave: () => saveText(text),
  };
}
