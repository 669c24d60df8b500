import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../overlay';

/** Returns a function that runs a store action, shows its failure and reports its success. */
export function useGuardedWrite(): (writeChanges: () => void) => boolean {
  const { t } = useTranslation();
  return useCallback(
    writeChanges => {
      try {
        writeChanges();
        return true;
      } catch {
        showToast({ tone: 'danger', message: t('common.saveFailed') });
        return false;
      }
    },
    [t],
  );
}
