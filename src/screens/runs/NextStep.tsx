import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { findNextUnfinishedMix, type Run } from '@/lib/run';
import { formatMixCount } from '@/lib/runText';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { Illustration } from '@/ui/illustrations/Illustration';
import { Text } from '@/ui/Text';

import type { RunActions } from './useRunActions';

type CompletionCardProps = { run: Run; actions: RunActions };

function CompletionCard({ run, actions }: CompletionCardProps): ReactNode {
  const formatter = useFormatter();
  const entranceStyle = useEntranceStyle('zoom');
  const portionsText = formatter.formatCountedNoun(run.portionCount, 'portion');
  return (
    <Animated.View style={entranceStyle}>
      <Card variant="accent">
        <Illustration name="complete" maxHeight={120} />
        <Text role="heading" variant="title" color="onAccent" align="center">
          Run complete
        </Text>
        <Text variant="small" color="onAccent" align="center">
          {`${formatMixCount(run.mixCount, formatter)} weighed out for ${portionsText}.\nNicely done.`}
        </Text>
        <WrappingRow>
          <FlexItem basis={110}>
            <Button
              layout="compact"
              variant="filledOnAccent"
              icon={Share}
              label="Share"
              onPress={actions.shareRun}
            />
          </FlexItem>
          <FlexItem basis={110}>
            <Button
              layout="compact"
              variant="outlinedOnAccent"
              icon={Repeat}
              label="Repeat"
              onPress={actions.repeatRun}
            />
          </FlexItem>
        </WrappingRow>
      </Card>
    </Animated.View>
  );
}

type NextStepProps = CompletionCardProps & {
  mixIndex: number;
  onSelectMix: (mixIndex: number) => void;
};

/** What follows a finished mix: a button to an unfinished one, or the completion card. */
export function NextStep({ run, actions, mixIndex, onSelectMix }: NextStepProps): ReactNode {
  const nextMixIndex = findNextUnfinishedMix(run, mixIndex);
  if (nextMixIndex === null) return <CompletionCard run={run} actions={actions} />;
  return (
    <Button
      variant="accent"
      icon={ArrowRight}
      label={nextMixIndex === mixIndex + 1 ? 'Next mix' : `Go to mix ${nextMixIndex + 1}`}
      onPress={() => onSelectMix(nextMixIndex)}
    />
  );
}
