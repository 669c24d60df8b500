import { useTranslation } from 'react-i18next';
import { showToast } from '../components/overlay';
import { useServices } from '../services/ServicesContext';

/** Returns a function that syncs at the user's request, and says so when it could not. */
export function useManualSync(): () => Promise<void> {
  const { t } = useTranslation();
  const { sync, subscription } = useServices();
  return async () => {
    const [outcome] = await Promise.all([
      sync.syncNow(),
      subscription.refreshSubscription(),
    ]);
    if (outcome === 'offline' || outcome === 'failed') {
      showToast({ tone: 'danger', message: t(`sync.notice.${outcome}`) });
    }
  };
}
