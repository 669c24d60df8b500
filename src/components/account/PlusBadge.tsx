import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel } from '../../account/hooks';
import { Badge } from '../ui';

/** Tells a free user that a row leads to the paywall. */
export function PlusBadge(): ReactElement | null {
  const { t } = useTranslation();
  return useAccessLevel() === 'free' ? (
    <Badge tone="textMuted" label={t('account.subscription.badge')} />
  ) : null;
}
