import type { ReactElement } from 'react';
import { createStylesHook, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The spoken label. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={15} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
  disabled: { opacity: 0.35 },
}));
