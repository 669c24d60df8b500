import { useState, type ReactElement } from 'react';
import { useGuardedWrite } from '../../components/form';
import { OptionDialog, type Option } from '../../components/overlay';
import { ListRow, type IconName } from '../../components/ui';
import type { ColorName } from '../../theme';

interface PreferenceRowProps<Value> {
  title: string;
  icon: IconName;
  iconColor: ColorName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: PreferenceRowProps<Value>): ReactElement {
  const attemptWrite = useGuardedWrite();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        detail={options.find(option => option.value === value)?.title}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OptionDialog
          title={rowProps.title}
          options={options}
          selectedValue={value}
          onSelect={selectedValue =>
            attemptWrite(() => onChange(selectedValue))
          }
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
