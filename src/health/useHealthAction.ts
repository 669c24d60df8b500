import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/overlay';

/** Returns a function that runs an action of the health import and shows its failure. */
export function useHealthAction(): (
  action: () => Promise<void> | undefined,
) => Promise<void> {
  const { t } = useTranslation();
  return useCallback(
    async action => {
      try {
        await action();
      } catch {
        showToast({
          tone: 'danger',
          message: t('common.request.failed.error'),
        });
      }
    },
    [t],
  );
}
