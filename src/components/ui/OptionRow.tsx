import type { ReactElement } from 'react';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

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
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <ListRow
        {...rowProps}
        accessory={
          isSelected && <Icon name="circle-check" size={20} color="accent" />
        }
      />
    </Touchable>
  );
}
