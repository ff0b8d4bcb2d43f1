import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useIsWindowShort } from '@/hooks/windowSize';
import { selectStyles } from '@/lib/selectStyles';
import { RADII, SPACING } from '@/theme';

import { useKeyboardBarHeight } from './KeyboardBar';

export type ScreenBodyRef = KeyboardAwareScrollViewRef;

type ScreenBodyProps = {
  ref?: Ref<ScreenBodyRef>;
  /** Fixed above the content. On a short window, it scrolls with the content. */
  result?: ReactNode;
  /** The main action, fixed below the content. */
  footer?: ReactNode;
  /** The height of anything that the screen attaches to the top of the keyboard. */
  keyboardAttachmentHeight?: number;
  children: ReactNode;
};

/** With `insets`, Android cannot scroll content that fits the screen while the keyboard is closed. */
const KEYBOARD_MODE = Platform.OS === 'android' ? 'layout' : 'insets';
/** Keeps the rest of the focused field and its error message above the keyboard. */
const CARET_CLEARANCE = 56;

/** The scrolling content of a screen. It scrolls the focused field above the keyboard. */
export function ScreenBody({
  ref,
  result,
  footer,
  keyboardAttachmentHeight = 0,
  children,
}: ScreenBodyProps): ReactNode {
  const keyboardBarHeight = useKeyboardBarHeight();
  const hasFixedResult = !useIsWindowShort() && Boolean(result);
  return (
    <>
      {hasFixedResult && <View style={styles.fixedResult}>{result}</View>}
      <KeyboardAwareScrollView
        ref={ref}
        tabIndex={0}
        mode={KEYBOARD_MODE}
        bottomOffset={keyboardBarHeight + keyboardAttachmentHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View
          style={selectStyles(styles, 'content', {
            belowResult: hasFixedResult,
            aboveFooter: Boolean(footer),
          })}
        >
          {!hasFixedResult && result}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

/** Content scrolls this far behind the result card and the footer, so it ends at a visible edge. */
const OVERLAP = RADII.result;

const styles = StyleSheet.create({
  fixedResult: { zIndex: 1, marginHorizontal: SPACING.screen, marginBottom: -OVERLAP },
  scrollView: { flex: 1 },
  content: { gap: SPACING.cardGap, padding: SPACING.screen, paddingTop: 0 },
  belowResult: { paddingTop: OVERLAP + SPACING.cardGap },
  aboveFooter: { paddingBottom: OVERLAP + SPACING.cardGap },
  footer: { marginHorizontal: SPACING.screen, marginTop: -OVERLAP, marginBottom: 12 },
});
