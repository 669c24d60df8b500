import type { RangeStatus } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

/** Renders nothing for a metric without a range. */
export function RangeBadge({
  status,
}: {
  status: RangeStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'none') {
    return null;
  }
  const isInside = status === 'inside';
  return (
    <Badge
      label={t(`reading.rangeStatus.${status}`)}
      tone={isInside ? 'success' : 'danger'}
      icon={isInside ? 'circle-check' : 'circle-exclamation'}
    />
  );
}
