import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useTheme';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { selectStyles } from '@/lib/selectStyles';
import { OUTLINE_WIDTH, RADII } from '@/theme';

import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  icon: IconGlyph;
  title: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_SIZE = 22;

/** The whole row is the switch, which gives it a far larger touch area than the track alone. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle();
  const track = (
    <View style={selectStyles(styles, 'track', { activeTrack: isOn })}>
      <Animated.View
        style={[
          selectStyles(styles, 'thumb', { activeThumb: isOn }),
          { transform: [{ translateX: isOn ? THUMB_SIZE : 0 }] },
          transitionStyle,
        ]}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    padding: 3,
    paddingRight: THUMB_SIZE + 3,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.inputBorder,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceMuted,
  },
  activeTrack: { borderColor: colors.outline, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
