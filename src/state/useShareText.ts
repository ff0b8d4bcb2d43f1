import { useServices } from './services';
import { useSetSnackbar } from './snackbar';

/** Returns a function that opens the system share sheet and reports a failure in the snackbar. */
export function useShareText(): (text: string) => void {
  const { shareText } = useServices();
  const setSnackbar = useSetSnackbar();
  return (text) => {
    shareText(text).catch(() => {
      setSnackbar({ text: "Couldn't open the share sheet. Try again.", isError: true });
    });
  };
}
