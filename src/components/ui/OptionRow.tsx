import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const INDICATOR_SIZE = 20;

interface OptionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isSelected: boolean;
  onSelect: () => void;
}

/** One of several rows of which one is selected. */
export function OptionRow({
  isSelected,
  onSelect,
  ...rowProps
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <ListRow
        {...rowProps}
        accessory={
          isSelected ? (
            <Icon name="circle-check" size={INDICATOR_SIZE} color="accent" />
          ) : (
            <View style={styles.uncheckedIndicator} />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  uncheckedIndicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderColor: colors.neutral,
    borderRadius: INDICATOR_SIZE / 2,
    borderWidth: 1.5,
  },
}));
