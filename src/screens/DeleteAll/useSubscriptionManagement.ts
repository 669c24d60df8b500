import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/overlay';
import { useServices } from '../../services/ServicesContext';

/** Returns the action that opens the store's subscription page. */
export function useSubscriptionManagement(): () => void {
  const { t } = useTranslation();
  const { billing } = useServices().platform;
  return () =>
    billing.openSubscriptionManagement().catch(() => {
      showToast({
        tone: 'danger',
        message: t('account.subscription.manageFailed'),
      });
    });
}
