import { useEffect } from 'react';
import { showToast } from '../../components/overlay';
import { useServices } from '../../services/ServicesContext';

/** Confirms the deletion once, in the app that restarts after it. */
export function DeletionToast(): null {
  const { i18n } = useServices().localization;
  useEffect(() => {
    showToast({ message: i18n.t('deletion.success') });
  }, [i18n]);
  return null;
}
