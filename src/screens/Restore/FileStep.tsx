import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../backup/backupFormat';
import type { ReportProgress } from '../../backup/progress';
import { readBackup } from '../../backup/readBackup';
import { useBackupTask } from '../../backup/useBackupTask';
import { BackupErrorMessage, ProgressCard } from '../../components/backup';
import { Button } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { RestoreIntroduction } from './RestoreIntroduction';
import { RestoreStep } from './RestoreStep';

interface FileStepProps {
  onRead: (backup: Backup, fileName: string) => void;
}

export function FileStep({ onRead }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices().platform;
  const { isRunning, progress, error, runTask, cancelTask } = useBackupTask();

  async function pickBackup(reportProgress: ReportProgress): Promise<void> {
    const file = await files.pickFile();
    if (file) {
      onRead(await readBackup(file, reportProgress), file.name);
    }
  }

  const footer = progress ? (
    <ProgressCard progress={progress} onCancel={cancelTask} />
  ) : (
    <Button
      icon="folder-open"
      label={t(
        error ? 'backup.restore.chooseOtherFile' : 'backup.restore.chooseFile',
      )}
      isLoading={isRunning}
      onPress={() => runTask(pickBackup)}
    />
  );
  return (
    <RestoreStep footer={footer}>
      {error ? <BackupErrorMessage error={error} /> : <RestoreIntroduction />}
    </RestoreStep>
  );
}
