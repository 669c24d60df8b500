import type { ReactElement } from 'react';
import { showToast, useConfirmation } from '../../components/overlay';
import { ListRow } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';

export function SignOutRow(): ReactElement {
  const { t, formatNumber } = useFormatter();
  const { signIn, sync } = useServices();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut(): Promise<void> {
    const { pendingCount, rejectedCount } = sync.store.getState();
    const count = pendingCount + rejectedCount;
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message:
        count > 0
          ? t('account.signOut.unsyncedMessage', {
              count,
              number: formatNumber(count),
            })
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
    });
    if (isConfirmed) {
      await signIn.signOut().catch(() => {
        showToast({ tone: 'danger', message: t('account.errors.unknown') });
      });
    }
  }

  return (
    <ListRow
      icon="right-from-bracket"
      iconColor="danger"
      title={t('account.signOut.action')}
      titleColor="danger"
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
}
