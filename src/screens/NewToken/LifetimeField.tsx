import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeExpiry } from '../../assistant/describeToken';
import { Field } from '../../components/form';
import { SegmentedControl } from '../../components/ui';
import { useCurrentTime, useFormatter } from '../../store/hooks';
import { getExpiryTime, LIFETIMES, type TokenFieldProps } from './tokenForm';

export function LifetimeField({ control }: TokenFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const { field } = useController({ control, name: 'lifetime' });
  const expiresAt = getExpiryTime(field.value, now);
  const label = t('assistant.editor.lifetime');
  return (
    <Field label={label} hint={describeExpiry({ expiresAt }, now, formatter)}>
      <SegmentedControl
        label={label}
        segments={LIFETIMES.map(value => ({
          value,
          label: t(`assistant.editor.lifetimes.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
