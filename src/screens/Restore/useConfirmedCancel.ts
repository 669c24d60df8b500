import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BackupTask } from '../../backup/useBackupTask';
import { useConfirmation } from '../../components/overlay';

/** Asks before the screen closes during a restore, and returns a cancel action that asks too. */
export function useConfirmedCancel({
  isRunning,
  cancelTask,
}: BackupTask): () => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  async function requestCancel(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.restore.stop.title'),
      message: t('backup.restore.stop.message'),
      confirmLabel: t('backup.restore.stop.confirm'),
      cancelLabel: t('backup.restore.stop.cancel'),
    });
    if (isConfirmed) {
      cancelTask();
    }
    return isConfirmed;
  }

  usePreventRemove(isRunning, async ({ data }) => {
    if (await requestCancel()) {
      navigation.dispatch(data.action);
    }
  });

  return requestCancel;
}
