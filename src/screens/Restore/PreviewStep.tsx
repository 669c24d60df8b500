import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../backup/backupFormat';
import type { MergeCounts } from '../../backup/mergeBackup';
import type { ReportProgress } from '../../backup/progress';
import { restoreBackup } from '../../backup/restoreBackup';
import { summarizeBackup } from '../../backup/summarizeBackup';
import { useBackupTask } from '../../backup/useBackupTask';
import { BackupErrorBanner, ProgressCard } from '../../components/backup';
import { Banner, Button } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { BackupContents } from './BackupContents';
import { RestoreStep } from './RestoreStep';
import { useConfirmedCancel } from './useConfirmedCancel';

interface PreviewStepProps {
  backup: Backup;
  fileName: string;
  onDiscard: () => void;
  onRestore: (counts: MergeCounts) => void;
}

export function PreviewStep({
  backup,
  fileName,
  onDiscard,
  onRestore,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const task = useBackupTask();
  const requestCancel = useConfirmedCancel(task);
  const summary = useMemo(() => summarizeBackup(backup), [backup]);

  async function runRestore(reportProgress: ReportProgress): Promise<void> {
    onRestore(await restoreBackup(services, backup, reportProgress));
    services.platform.haptics.playFeedback('success');
  }

  const footer = task.progress ? (
    <ProgressCard progress={task.progress} onCancel={requestCancel} />
  ) : (
    <>
      {task.error && <BackupErrorBanner error={task.error} />}
      <Button
        label={t('backup.restore.action')}
        isLoading={task.isRunning}
        onPress={() => task.runTask(runRestore)}
      />
      <Button
        variant="link"
        label={t('backup.restore.chooseOtherFile')}
        onPress={onDiscard}
      />
    </>
  );
  return (
    <RestoreStep footer={footer}>
      <BackupContents summary={summary} fileName={fileName} />
      <Banner tone="textMuted" message={t('backup.restore.mergeHint')} />
    </RestoreStep>
  );
}
