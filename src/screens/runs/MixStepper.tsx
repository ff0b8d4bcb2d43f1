import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import {
  Directions,
  Gesture,
  GestureDetector,
  type FlingGesture,
} from 'react-native-gesture-handler';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWindowNarrow } from '@/hooks/windowSize';
import { FlexItem, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

type MixStepperProps = {
  mixIndex: number;
  mixCount: number;
  caption: string | null;
  onSelectMix: (mixIndex: number) => void;
};

type Step = { isDisabled: boolean; onPress: () => void };

function createFlingGesture(direction: Directions, { isDisabled, onPress }: Step): FlingGesture {
  return Gesture.Fling().direction(direction).enabled(!isDisabled).runOnJS(true).onStart(onPress);
}

/** "Mix 2 of 4" between two arrows. A fling on the title steps as a swipe on the pager does. */
export const MixStepper = memo(function MixStepper({
  mixIndex,
  mixCount,
  caption,
  onSelectMix,
}: MixStepperProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const title = `Mix ${mixIndex + 1} of ${mixCount}`;
  useAnnouncement(title);

  const previousStep = { isDisabled: mixIndex === 0, onPress: () => onSelectMix(mixIndex - 1) };
  const nextStep = {
    isDisabled: mixIndex === mixCount - 1,
    onPress: () => onSelectMix(mixIndex + 1),
  };
  const gesture = Gesture.Race(
    createFlingGesture(Directions.RIGHT, previousStep),
    createFlingGesture(Directions.LEFT, nextStep),
  );

  return (
    <Row gap={4}>
      <IconButton label="Previous mix" icon={ChevronLeft} {...previousStep} />
      <GestureDetector gesture={gesture}>
        <FlexItem collapsable={false}>
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="onPrimary"
            align="center"
          >
            {title}
          </Text>
          {caption !== null && (
            <Text variant="caption" color="onPrimary" align="center">
              {caption}
            </Text>
          )}
        </FlexItem>
      </GestureDetector>
      <IconButton label="Next mix" icon={ChevronRight} {...nextStep} />
    </Row>
  );
});
