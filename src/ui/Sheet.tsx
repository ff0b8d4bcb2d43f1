import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { usePressGuard } from '@/hooks/usePressGuard';
import { createStylesHook } from '@/hooks/useTheme';
import { MAX_SCREEN_WIDTH, OUTLINE_WIDTH, RADII, SPACING } from '@/theme';

import { Column, FlexItem } from './Flex';
import { PlainIconButton } from './IconButton';
import { useKeyboardBarHeight } from './KeyboardBar';
import { Overlay } from './Overlay';
import { Text } from './Text';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** When true, a tap outside or a swipe down closes only the keyboard. */
  hasUnsavedInput?: boolean;
  /** Gives the sheet its full height and no scroll view, for children that are a list. */
  hasOwnScrolling?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  hasOwnScrolling = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardBarHeight = useKeyboardBarHeight();
  const scrimEntranceStyle = useEntranceStyle('fade');
  const panelEntranceStyle = useEntranceStyle('slide');
  useAnnouncement(title);

  // Runs before the overlay mounts, so it does not blur an autofocused field of this sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismissGesture(): void {
    if (hasUnsavedInput) Keyboard.dismiss();
    else onClose();
  }
  const handleScrimPress = usePressGuard(handleDismissGesture);
  const swipeDownGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(handleDismissGesture);

  return (
    <Overlay>
      <Animated.View style={[styles.scrim, scrimEntranceStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={handleScrimPress} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardBarHeight - insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 12 }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            hasOwnScrolling && styles.fill,
            { paddingBottom: insets.bottom },
            panelEntranceStyle,
          ]}
        >
          <GestureDetector gesture={swipeDownGesture}>
            <View collapsable={false} style={styles.header}>
              <FlexItem>
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              </FlexItem>
              <PlainIconButton label="Close" icon={X} color="text" onPress={onClose} />
            </View>
          </GestureDetector>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 16,
    paddingBottom: 6,
    paddingLeft: SPACING.screen,
    paddingRight: 10,
  },
  content: { gap: SPACING.cardGap, padding: SPACING.screen, paddingTop: 4, paddingBottom: 16 },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: 4, paddingBottom: 16 },
}));
