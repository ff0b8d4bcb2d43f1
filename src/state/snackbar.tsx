import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Replaces the current message. Null dismisses it. */
type SetSnackbar = (message: SnackbarMessage | null) => void;

const MessageContext = createContext<SnackbarMessage | null>(null);
const SetSnackbarContext = createContext<SetSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  return (
    <SetSnackbarContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetSnackbarContext>
  );
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return use(MessageContext);
}

export function useSetSnackbar(): SetSnackbar {
  return useRequiredContext(SetSnackbarContext, 'SetSnackbarContext');
}
