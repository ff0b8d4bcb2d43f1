import type { ReactNode } from 'react';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';
import { describePlanError } from '@/lib/planErrorMessage';
import type { RunPreview } from '@/lib/runSetup';
import { estimateTextWidth } from '@/lib/textWidth';
import { useFormatter } from '@/state/settings';
import { Bowl } from '@/ui/Bowl';
import { Row } from '@/ui/Flex';
import { ResultCard, ResultErrorCard, ResultPromptCard } from '@/ui/ResultCard';
import { Text } from '@/ui/Text';

const CARD_LABEL = 'Unbaked weight';
const BOWL_WIDTH = 34;
const BOWL_GAP = 8;
/** The padding of the badge and the gap before it. */
const BADGE_INSET = 34;

/** As many bowls as fit beside `badgeText`, then the number of remaining mixes. */
function BowlRow({ mixCount, badgeText }: { mixCount: number; badgeText: string }): ReactNode {
  const badgeWidth =
    estimateTextWidth(badgeText) * useTheme().textStyles.badge.fontSize + BADGE_INSET;
  const slotCount = Math.floor(
    (useContentWidth() - badgeWidth + BOWL_GAP) / (BOWL_WIDTH + BOWL_GAP),
  );
  const bowlCount = mixCount <= slotCount ? mixCount : slotCount - 1;
  if (bowlCount < 1) return null;
  return (
    <Row aria-hidden gap={BOWL_GAP}>
      {Array.from({ length: bowlCount }, (_, index) => (
        <Bowl key={index} width={BOWL_WIDTH} fillRatio={0.8} />
      ))}
      {mixCount > bowlCount && (
        <Text variant="smallNumber" color="onPrimary">{`+${mixCount - bowlCount}`}</Text>
      )}
    </Row>
  );
}

export function RunPreviewCard({
  preview,
  isManual,
}: {
  preview: RunPreview;
  isManual: boolean;
}): ReactNode {
  const formatter = useFormatter();
  if (preview.status === 'blocked') {
    return <ResultErrorCard {...describePlanError(preview.error, formatter)} />;
  }
  if (preview.status === 'incomplete') {
    const prompts = {
      formula: isManual
        ? 'Give each ingredient a name and a weight'
        : 'Choose a formula to split into mixes',
      portions: 'Enter the portions and the weight of each',
      capacity: 'Enter how much your mixer can take',
    };
    return <ResultPromptCard label={CARD_LABEL} prompt={prompts[preview.missingInput]} />;
  }

  const { mixCount, mixMilligrams, totalMilligrams } = preview.plan;
  const badgeText = `${formatter.formatWeight(totalMilligrams)} total`;
  return (
    <ResultCard
      label={CARD_LABEL}
      parts={[
        { value: formatter.formatCount(mixCount), unit: mixCount === 1 ? 'mix of' : 'mixes of' },
        formatter.getWeightFigure(mixMilligrams),
      ]}
      badge={badgeText}
      badgePrefix={<BowlRow mixCount={mixCount} badgeText={badgeText} />}
    />
  );
}
