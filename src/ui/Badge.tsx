import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, RADII, type ColorName } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

const APPEARANCES = {
  accent: { fill: 'accent', content: 'onAccent', border: 'onAccent' },
  primary: { fill: 'primaryContainer', content: 'primary', border: 'primaryContainer' },
  success: { fill: 'successContainer', content: 'success', border: 'successContainer' },
  neutral: { fill: 'accentContainer', content: 'text', border: 'accentContainer' },
} satisfies Record<string, Record<string, ColorName>>;

export type BadgeProps = { label: string; variant: keyof typeof APPEARANCES; icon?: IconGlyph };

export function Badge({ label, variant, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content, border } = APPEARANCES[variant];
  return (
    <Row
      gap={4}
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {icon && <Icon glyph={icon} color={content} size={15} strokeWidth={2.8} />}
      <Text variant="badge" color={content}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
});
