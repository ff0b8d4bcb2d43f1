import type { ReactNode } from 'react';

import { isLongName } from '@/lib/textWidth';

import { Badge, type BadgeProps } from './Badge';
import { PressableCard } from './Card';
import { Column, FlexItem, JustifiedRow, WrappingRow } from './Flex';
import { Text } from './Text';

type SummaryCardProps = {
  title: string;
  subtitle?: string;
  badges: readonly BadgeProps[];
  figure: string;
  figureLabel: string;
  timeText: string;
  onPress: () => void;
  /** A bar between the title and the figure. */
  children: ReactNode;
};

/** A recipe or a run in its list. */
export function SummaryCard({
  title,
  subtitle,
  badges,
  figure,
  figureLabel,
  timeText,
  onPress,
  children,
}: SummaryCardProps): ReactNode {
  const labelParts = [
    title,
    ...badges.map((badge) => badge.label),
    subtitle,
    `${figure} ${figureLabel}`,
    timeText,
  ];
  return (
    <PressableCard label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Column gap={0}>
        <WrappingRow gap={6}>
          <FlexItem basis={150}>
            <Text variant={isLongName(title) ? 'subheading' : 'heading'}>{title}</Text>
          </FlexItem>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </WrappingRow>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
      <JustifiedRow>
        <Text variant="caption" color="textSecondary">
          <Text variant="smallNumber">{figure}</Text> {figureLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {timeText}
        </Text>
      </JustifiedRow>
    </PressableCard>
  );
}
