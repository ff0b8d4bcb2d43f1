import { useState } from 'react';

import type { Store } from '@/storage/store';

import { useWrite } from './useWrite';

export type AutosavedText = {
  text: string;
  /** True after a failed write, until a later one succeeds. */
  isUnsaved: boolean;
  saveText: (text: string) => void;
};

/** Text whose write failed, by field key. It outlives the field, which unmounts on a mix change. */
const unsavedTexts = new Map<string, string>();

/** The state of a field that writes on every keystroke. `fieldKey` is unique in the app. */
export function useAutosavedText(
  fieldKey: string,
  storedText: string,
  writeText: (store: Store, text: string) => void,
): AutosavedText {
  const runWrite = useWrite();
  const [state, setState] = useState({
    text: unsavedTexts.get(fieldKey) ?? storedText,
    isUnsaved: unsavedTexts.has(fieldKey),
  });

  function saveText(text: string): void {
    const isUnsaved = !runWrite((store) => writeText(store, text)).ok;
    if (isUnsaved) unsavedTexts.set(fieldKey, text);
    else unsavedTexts.delete(fieldKey);
    setState({ text, isUnsaved });
  }

  return { ...state, saveText };
}
