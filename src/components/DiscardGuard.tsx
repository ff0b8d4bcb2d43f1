import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode, type RefObject } from 'react';

import { ConfirmSheet } from '@/ui/ConfirmSheet';

type DiscardGuardProps = {
  hasChanges: boolean;
  /** Set to true before leaving after a save. A ref, because the navigation follows at once. */
  isSavedRef?: RefObject<boolean>;
};

/** Asks before a changed form is left by its Back button, the back swipe or Android Back. */
export function DiscardGuard({ hasChanges, isSavedRef }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // An unfocused form is removed only by "Clear all data", which has its own confirmation.
  usePreventRemove(hasChanges && isFocused, ({ data }) => {
    if (isSavedRef?.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
