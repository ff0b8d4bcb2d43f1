import { useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWindowNarrow } from '@/hooks/windowSize';
import { isLongName } from '@/lib/textWidth';
import { SPACING } from '@/theme';

import { FlexItem, Row } from './Flex';
import { IconButton, type IconAction } from './IconButton';
import { Text } from './Text';

export type TitleBarProps = {
  /** The small uppercase line above the title. */
  overline: string;
  title: string;
  /** `none` is for the first screen of a tab, which has a larger title. */
  backButton?: 'back' | 'close' | 'none';
  action?: IconAction;
};

const BACK_BUTTONS = {
  back: { label: 'Back', icon: ArrowLeft },
  close: { label: 'Close', icon: X },
};

const BackButton = memo(function BackButton({ type }: { type: 'back' | 'close' }): ReactNode {
  const navigation = useNavigation();
  function leaveScreen(): void {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.goBack();
  }
  return <IconButton {...BACK_BUTTONS[type]} onPress={leaveScreen} />;
});

export function TitleBar({
  overline,
  title,
  backButton = 'back',
  action,
}: TitleBarProps): ReactNode {
  const titleVariant = useIsWindowNarrow() || isLongName(title) ? 'compactHeading' : 'heading';
  return (
    <Row gap={13} style={styles.bar}>
      {backButton !== 'none' && <BackButton type={backButton} />}
      <FlexItem>
        <Text variant="label">{overline}</Text>
        <Text
          role="heading"
          variant={backButton === 'none' ? 'display' : titleVariant}
          numberOfLines={2}
        >
          {title}
        </Text>
      </FlexItem>
      {action && <IconButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingTop: 4, paddingBottom: 12 },
});
