import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, LIGHT_THEME, radii, sizes } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** The spoken label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const { haptics } = useServices().platform;
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  function toggleSwitch(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggleSwitch}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.neutral,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.capsule,
    backgroundColor: LIGHT_THEME.colors.surface,
  },
}));
