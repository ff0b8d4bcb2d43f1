import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme';

export type IconGlyph = LucideIcon;

type IconProps = { glyph: IconGlyph; color?: ColorName; size?: number; strokeWidth?: number };

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2.2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE_STYLE}
    />
  );
});
