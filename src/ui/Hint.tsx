import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type HintProps = { text: string; icon?: IconGlyph; isCentered?: boolean };

/** Secondary text with an icon beside its first line. */
export function Hint({ text, icon = Info, isCentered = false }: HintProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={selectStyles(styles, 'row', { centered: isCentered })}>
      <View style={styles.icon}>
        <Icon glyph={icon} color="textSecondary" size={17} strokeWidth={2} />
      </View>
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ textStyles }) => ({
  row: { flexDirection: 'row', gap: 8 },
  centered: { justifyContent: 'center', paddingTop: 6 },
  icon: { height: textStyles.small.lineHeight, justifyContent: 'center' },
}));
