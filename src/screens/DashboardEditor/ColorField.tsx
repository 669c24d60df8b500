import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form';
import { Icon } from '../../components/ui';
import { PALETTE_COLORS, radii, useTheme } from '../../theme';
import { GridOption, OptionGrid } from './OptionGrid';
import type { DashboardFieldProps } from './useDashboardForm';

export function ColorField({ control }: DashboardFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'color' });
  const label = t('dashboards.editor.color');
  return (
    <Field label={label}>
      <OptionGrid label={label}>
        {PALETTE_COLORS.map(color => (
          <GridOption
            key={color}
            label={t(`dashboards.colors.${color}`)}
            isSelected={color === field.value}
            onSelect={() => field.onChange(color)}
            style={{
              backgroundColor: colors[color],
              borderRadius: radii.capsule,
            }}
          >
            {color === field.value && <Icon name="check" color="surface" />}
          </GridOption>
        ))}
      </OptionGrid>
    </Field>
  );
}
