import type { CSSProperties, ReactElement } from 'react';
import { fonts, radii, sizes, spacing, useTheme } from '../../../../src/theme';

interface TimeInputProps {
  initialTime: string;
  onChange: (time: string) => void;
}

export function TimeInput({
  initialTime,
  onChange,
}: TimeInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const style: CSSProperties = {
    alignSelf: 'center',
    height: sizes.control,
    paddingInline: spacing.lg,
    border: 0,
    borderRadius: radii.inset,
    background: colors.surfaceInset,
    color: colors.text,
    colorScheme: scheme,
    font: `20px ${fonts.medium}`,
  };
  return (
    <input
      type="time"
      aria-label="Time of day"
      defaultValue={initialTime}
      // The value is empty while a part of the time is cleared.
      onChange={({ target }) => onChange(target.value || initialTime)}
      style={style}
    />
  );
}
