import { Children, Fragment, isValidElement, memo, useDeferredValue, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, RADII, SPACING } from '@/theme';

import { FlatPressable } from './FlatPressable';

type CardProps = ViewProps & { variant?: 'surface' | 'muted' | 'primary' | 'accent' | 'error' };

/** A screen has at most one `primary` or `accent` card. */
export function Card({ variant = 'surface', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, styles[variant], style]} {...props} />;
}

const MAX_UNDEFERRED_ROW_COUNT = 10;
const INITIAL_ROW_COUNT = 6;

export const Divider = memo(function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
});

/** A card whose children are edge-to-edge rows with dividers between them. */
export function DividedCard({ children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const allRows = Children.toArray(children).filter(isValidElement);
  // A long card has one screen of rows in its first frame. The rest follow in a background render.
  const isFullyRendered = useDeferredValue(true, allRows.length <= MAX_UNDEFERRED_ROW_COUNT);
  const rows = isFullyRendered ? allRows : allRows.slice(0, INITIAL_ROW_COUNT);
  return (
    <View style={[styles.surface, styles.clipped]} {...props}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

type PressableCardProps = { label: string; onPress: () => void; children: ReactNode };

/** An item of a list of cards. */
export function PressableCard({ label, onPress, children }: PressableCardProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.surface, styles.padded, styles.listItem]}
    >
      {children}
    </FlatPressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  surface: {
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  muted: { borderWidth: 0, borderRadius: RADII.button, backgroundColor: colors.surfaceMuted },
  primary: {
    borderRadius: RADII.result,
    backgroundColor: colors.primary,
    boxShadow: shadows.resultCard,
  },
  accent: {
    borderRadius: RADII.result,
    backgroundColor: colors.accent,
    boxShadow: shadows.resultCard,
  },
  error: {
    borderRadius: RADII.result,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  padded: { padding: SPACING.cardPadding, gap: SPACING.controlGap },
  clipped: { overflow: 'hidden' },
  listItem: { marginBottom: SPACING.cardGap, gap: 8, boxShadow: shadows.listCard },
  divider: { height: 1, backgroundColor: colors.divider },
}));
