import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

export function StorageAlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { storageAlert } = useServices();
  const { hasUnreadableData } = useStore(storageAlert.store);
  if (!hasUnreadableData) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('dashboards.unreadableData')}
      onDismiss={storageAlert.dismissAlert}
    />
  );
}
