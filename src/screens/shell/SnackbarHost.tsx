import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import { useSetSnackbar, useSnackbarMessage } from '@/state/snackbar';
import { MAX_SCREEN_WIDTH, OUTLINE_WIDTH, RADII, SPACING } from '@/theme';
import { FlatPressable } from '@/ui/FlatPressable';
import { Icon } from '@/ui/Icon';
import { PlainIconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

const NOTICE_TIMEOUT_MS = 3500;
/** For errors and for messages with an action, such as Undo. */
const EXTENDED_TIMEOUT_MS = 10_000;
/** The padding of the tab bar and of a screen's footer, which the snackbar stays above. */
const BOTTOM_BARS_PADDING = 44;

export function SnackbarHost(): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle('zoom');
  const message = useSnackbarMessage();
  const setSnackbar = useSetSnackbar();

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutMs = message.isError || message.action ? EXTENDED_TIMEOUT_MS : NOTICE_TIMEOUT_MS;
    const timer = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [message, setSnackbar]);
  if (!message) return null;

  const { text, isError = false, action } = message;
  const bottom =
    Math.max(insets.bottom, 10) + sizes.minimumTouch + sizes.button + BOTTOM_BARS_PADDING;

  function runAction(): void {
    setSnackbar(null);
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom }]}
    >
      <Animated.View
        role="alert"
        style={[selectStyles(styles, 'snackbar', { error: isError }), entranceStyle]}
      >
        {isError && <Icon glyph={CircleAlert} color="surface" size={20} />}
        <Text variant="smallBold" color="surface" style={styles.text}>
          {text}
        </Text>
        {action && (
          <FlatPressable onPress={runAction} style={styles.action}>
            <Text variant="smallButton" color="onAccent">
              {action.label}
            </Text>
          </FlatPressable>
        )}
        <PlainIconButton
          label="Dismiss"
          icon={X}
          color="surface"
          onPress={() => setSnackbar(null)}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    paddingHorizontal: SPACING.cardGap,
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 5,
    paddingLeft: 12,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  text: { flex: 1, paddingHorizontal: 8, paddingVertical: 4 },
  action: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    backgroundColor: colors.accent,
  },
}));
