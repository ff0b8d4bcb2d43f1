import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { createStylesHook } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, RADII } from '@/theme';

import { Icon } from './Icon';

const CHECK_ICON = <Icon glyph={Check} color="surface" size={28} strokeWidth={2.6} />;

/** The box of a checkbox. It scales in when it becomes checked, but not when it mounts checked. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('zoom');
  const [hasBeenUnchecked, setHasBeenUnchecked] = useState(!isChecked);
  if (!isChecked && !hasBeenUnchecked) setHasBeenUnchecked(true);

  if (!isChecked) return <View style={styles.box} />;
  if (!hasBeenUnchecked) return <View style={[styles.box, styles.checkedBox]}>{CHECK_ICON}</View>;
  return (
    <Animated.View style={[styles.box, styles.checkedBox, entranceStyle]}>
      {CHECK_ICON}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, sizes }) => ({
  box: {
    width: sizes.minimumTouch,
    height: sizes.minimumTouch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.text,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.success, backgroundColor: colors.success },
}));
