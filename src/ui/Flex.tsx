// Flexbox shorthands for layouts that need only a direction and a gap.

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

type StackProps = ViewProps & { gap?: number };

export function Column({ gap = SPACING.controlGap, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap }, style]} {...props} />;
}

export function Row({ gap = SPACING.controlGap, style, ...props }: StackProps): ReactNode {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

/** Puts its children at opposite ends, and on separate lines when they do not fit. */
export function JustifiedRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.row, styles.justified, style]} {...props} />;
}

/** A row of `FlexItem`s that wraps on narrow screens and with large text. */
export function WrappingRow({ gap = SPACING.controlGap, style, ...props }: StackProps): ReactNode {
  return <View style={[styles.wrapping, { gap }, style]} {...props} />;
}

type FlexItemProps = ViewProps & {
  /** The width below which the item wraps, at a text scale of 1. */
  basis?: number;
  grow?: number;
};

export function FlexItem({ basis = 0, grow = 1, style, ...props }: FlexItemProps): ReactNode {
  const { textScale } = useTheme();
  // No flexShrink: Yoga ignores the basis of an only flexible child that both grows and shrinks.
  const flexStyle = { flexBasis: basis * textScale, flexGrow: grow, maxWidth: '100%' } as const;
  return <View style={[flexStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
});
