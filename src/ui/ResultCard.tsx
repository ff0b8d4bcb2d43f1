// The live result above a screen's inputs. Its three states share one height, so that the fields
// below do not move while the user types.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentWidth } from '@/hooks/useContentWidth';
import { createStylesHook } from '@/hooks/useTheme';
import { useIsWindowNarrow } from '@/hooks/windowSize';
import type { ErrorMessage } from '@/lib/planErrorMessage';
import { SPACING } from '@/theme';

import { Badge } from './Badge';
import { Bowl } from './Bowl';
import { Card } from './Card';
import { FittedNumber, type NumberPart } from './FittedNumber';
import { FlexItem, JustifiedRow, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

type ResultCardProps = {
  label: string;
  parts: readonly NumberPart[];
  badge: string;
  /** Shown before the badge, on its line. */
  badgePrefix?: ReactNode;
  /** Renders a picture or a second figure at the right, within the given width. */
  renderAside?: (width: number) => ReactNode;
};

const ASIDE_WIDTH_RATIO = 0.38;

export function ResultCard({
  label,
  parts,
  badge,
  badgePrefix,
  renderAside,
}: ResultCardProps): ReactNode {
  const styles = useStyles();
  const contentWidth = useContentWidth();
  const asideWidth = contentWidth * ASIDE_WIDTH_RATIO;
  const numberWidth = renderAside ? contentWidth - asideWidth - SPACING.controlGap : contentWidth;
  return (
    <Card variant="primary" style={styles.card}>
      <Row>
        <FlexItem>
          <Text variant="label" color="onPrimary">
            {label}
          </Text>
          <FittedNumber
            parts={parts}
            variant="resultNumber"
            color="onPrimary"
            maxWidth={numberWidth}
          />
        </FlexItem>
        {renderAside?.(asideWidth)}
      </Row>
      <JustifiedRow>
        {badgePrefix}
        <Badge label={badge} variant="accent" />
      </JustifiedRow>
    </Card>
  );
}

/** The result card while an input is missing or invalid. `prompt` says what to enter. */
export function ResultPromptCard({ label, prompt }: { label: string; prompt: string }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  return (
    <Card variant="primary" style={styles.card}>
      <Text variant="label" color="onPrimary">
        {label}
      </Text>
      <Row>
        <FlexItem>
          <Text variant={isNarrow ? 'subheading' : 'heading'} color="onPrimary">
            {prompt}
          </Text>
        </FlexItem>
        {!isNarrow && <Bowl width={52} fillRatio={0} />}
      </Row>
    </Card>
  );
}

export function ResultErrorCard({ label, title, detail }: ErrorMessage): ReactNode {
  const styles = useStyles();
  useAnnouncement(`${label}. ${title}. ${detail}`);
  return (
    <Card variant="error" role="alert" style={styles.card}>
      <Row gap={6}>
        <Icon glyph={CircleAlert} color="error" size={18} />
        <Text variant="label" color="error">
          {label}
        </Text>
      </Row>
      <Text variant="subheading">{title}</Text>
      {/* The detail can name 30 ingredients, so it scrolls instead of pushing the fields down. */}
      <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} style={styles.detail}>
        <Text variant="small">{detail}</Text>
      </ScrollView>
    </Card>
  );
}

/** The padding, borders and gaps of a ResultCard and its badge. */
const NON_TEXT_HEIGHT = 50;

const useStyles = createStylesHook(({ textStyles: { label, resultNumber, badge, small } }) => ({
  card: {
    minHeight: label.lineHeight + resultNumber.lineHeight + badge.lineHeight + NON_TEXT_HEIGHT,
    justifyContent: 'center',
    paddingVertical: 10,
    gap: 4,
  },

  detail: { flexGrow: 0, maxHeight: small.lineHeight * 3.5 },
}));
