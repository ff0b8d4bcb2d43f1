import { useServices } from './services';
import { useSetSnackbar } from './snackbar';

/** Returns a function that opens the system share sheet and reports any failure in the snackbar. */
export function useShareText(): (createText: () => string) => Promise<void> {
  const { shareText } = useServices();
  const setSnackbar = useSetSnackbar();
  return async (createText) => {
    try {
      await shareText(createText());
    } catch {
      setSnackbar({ text: "Couldn't open the share sheet. Try again.", isError: true });
    }
  };
}
