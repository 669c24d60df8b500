import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ui';

export function ImportProgressBar({
  provider: { connection, color },
}: {
  provider: Provider;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('connections.progress.label')}
      fraction={connection?.importProgress?.fraction ?? 0}
      color={color}
    />
  );
}
