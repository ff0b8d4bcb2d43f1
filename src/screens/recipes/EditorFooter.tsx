import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentWidth } from '@/hooks/useContentWidth';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { readRowWeight, type FormulaFormValues } from '@/lib/formulaRows';
import { sumMilligrams } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { OUTLINE_WIDTH, SPACING } from '@/theme';
import { Button } from '@/ui/Button';
import { FittedNumber } from '@/ui/FittedNumber';
import { FlexItem, Row } from '@/ui/Flex';
import { useKeyboardBarHeight } from '@/ui/KeyboardBar';
import { Text } from '@/ui/Text';

function LiveTotal({ maxWidth }: { maxWidth: number }): ReactNode {
  const formatter = useFormatter();
  const rows = useWatch<FormulaFormValues, 'ingredients'>({ name: 'ingredients' });
  const totalMilligrams = sumMilligrams(rows.map((row) => readRowWeight(row, formatter.locale)));
  return (
    <FittedNumber
      variant="largeNumber"
      maxWidth={maxWidth}
      parts={[formatter.getWeightFigure(totalMilligrams, 'tenths')]}
    />
  );
}

type EditorFooterProps = {
  /** Receives the height that stays above the keyboard. */
  onHeightChange: (height: number) => void;
  onSave: () => void;
};

/** The live total and Save. It moves up with the keyboard. */
export function EditorFooter({ onHeightChange, onSave }: EditorFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardBarHeight = useKeyboardBarHeight();
  const contentWidth = useContentWidth(0);
  const buttonWidth = Math.max(contentWidth * 0.42, 64 * useTheme().textScale);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom - keyboardBarHeight }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.row} onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        <FlexItem accessible>
          <Text variant="label">Unbaked weight</Text>
          <LiveTotal maxWidth={contentWidth - buttonWidth - SPACING.controlGap} />
        </FlexItem>
        <View style={{ width: buttonWidth }}>
          <Button label="Save" onPress={onSave} />
        </View>
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: { paddingHorizontal: SPACING.screen, paddingTop: 10, paddingBottom: 12 },
}));
