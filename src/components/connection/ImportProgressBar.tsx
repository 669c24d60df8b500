import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ui';

/** Renders nothing once the history of every linked metric is complete. */
export function ImportProgressBar({
  provider: { connection, color },
}: {
  provider: Provider;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!connection?.importProgress) {
    return null;
  }
  return (
    <ProgressBar
      label={t('connections.progress.label')}
      fraction={connection.importProgress.fraction}
      color={color}
    />
  );
}
