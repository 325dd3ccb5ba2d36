import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

/** A list row that is one switch, so that the whole row is the target. */
export function SwitchRow({
  title,
  description,
  icon,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const thumbPosition = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : durationsMs.select,
  } as const;

  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      role="switch"
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={title}
        description={description}
        icon={icon}
        value={isOn ? 'On' : 'Off'}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: spacing.xxs - 1,
    paddingRight: spacing.xxs - 1 + THUMB_TRAVEL,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
