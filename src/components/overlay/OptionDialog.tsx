import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { Button, OptionRow, type IconName } from '../ui';
import { Dialog } from './Dialog';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

export function OptionDialog<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionDialogProps<Value>): ReactElement {
  const { t } = useTranslation();

  function selectOption(value: Value): void {
    onSelect(value);
    onDismiss();
  }

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <View role="radiogroup">
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={value}
            {...rowProps}
            isSelected={value === selectedValue}
            onSelect={() => selectOption(value)}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
