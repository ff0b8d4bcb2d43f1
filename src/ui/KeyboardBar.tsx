// iOS number pads and multiline fields have no key that advances or closes the keyboard, so a bar
// above it offers both. Android keyboards have an action key and close with Back.

import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Platform } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { createStylesHook, useTheme } from '@/hooks/useTheme';

import type { ButtonAction } from './Button';
import { FlatPressable } from './FlatPressable';
import { Text } from './Text';

const DONE_ACTION: ButtonAction = { label: 'Done', onPress: () => Keyboard.dismiss() };

const SetNextActionContext = createContext<(action: ButtonAction | null) => void>(() => undefined);

export function useKeyboardBarHeight(): number {
  const { sizes } = useTheme();
  return Platform.OS === 'ios' ? sizes.minimumTouch : 0;
}

/** Shows Next on the keyboard bar while `onNext` is defined. */
export function useKeyboardBarAction(onNext: (() => void) | undefined): void {
  const setNextAction = use(SetNextActionContext);
  useEffect(() => {
    if (!onNext) return undefined;
    setNextAction({ label: 'Next', onPress: onNext });
    return () => setNextAction(null);
  }, [onNext, setNextAction]);
}

export function KeyboardBarProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [nextAction, setNextAction] = useState<ButtonAction | null>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const actions = nextAction ? [DONE_ACTION, nextAction] : [DONE_ACTION];
  return (
    <SetNextActionContext value={setNextAction}>
      {children}
      {Platform.OS === 'ios' && isKeyboardVisible && (
        <KeyboardStickyView style={[styles.bar, nextAction && styles.justified]}>
          {actions.map(({ label, onPress }) => (
            <FlatPressable key={label} onPress={onPress} style={styles.action}>
              <Text variant="button" color="primary">
                {label}
              </Text>
            </FlatPressable>
          ))}
        </KeyboardStickyView>
      )}
    </SetNextActionContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    backgroundColor: colors.surfaceMuted,
  },
  justified: { justifyContent: 'space-between' },
  action: { justifyContent: 'center', paddingHorizontal: 20 },
}));
