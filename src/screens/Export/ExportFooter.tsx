import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportData, type ExportFormat } from '../../backup/exportData';
import type { ReportProgress } from '../../backup/progress';
import { useBackupTask } from '../../backup/useBackupTask';
import { BackupErrorBanner, ProgressCard } from '../../components/backup';
import { showToast } from '../../components/overlay';
import { Button } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

export function ExportFooter({
  format,
}: {
  format: ExportFormat;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { isRunning, progress, error, runTask, cancelTask } = useBackupTask();

  async function shareExport(reportProgress: ReportProgress): Promise<void> {
    const outcome = await exportData(services, format, reportProgress);
    if (outcome === 'shared') {
      services.platform.haptics.playFeedback('success');
      showToast({ message: t(`backup.export.${format}.success`) });
    }
  }

  if (progress) {
    return <ProgressCard progress={progress} onCancel={cancelTask} />;
  }
  return (
    <>
      {error && <BackupErrorBanner error={error} />}
      <Button
        icon="arrow-up-from-bracket"
        label={t(`backup.export.${format}.action`)}
        isLoading={isRunning}
        onPress={() => runTask(shareExport)}
      />
    </>
  );
}
