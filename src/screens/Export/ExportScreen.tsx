import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFormat } from '../../backup/exportData';
import { CountGrid } from '../../components/backup';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { Banner, Card, CardHeading, SectionHeader } from '../../components/ui';
import { useTrackerState } from '../../store/hooks';
import { StorageAlertBanner } from '../Home/StorageAlertBanner';
import { ExportFooter } from './ExportFooter';
import { FormatOptions } from './FormatOptions';
import { NothingToExport } from './NothingToExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('backup');
  const counts = useTrackerState(state => ({
    dashboards: state.dashboards.length,
    metrics: state.trackedMetrics.length,
  }));
  const header = <ScreenHeader title={t('backup.export.title')} />;

  if (counts.dashboards === 0) {
    return (
      <ScrollScreen header={header}>
        <NothingToExport />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} footer={<ExportFooter format={format} />}>
      <StorageAlertBanner />
      <Card tint="green">
        <CardHeading
          icon="file-export"
          color="green"
          title={t('backup.export.heading')}
          subtitle={t('backup.export.subheading')}
        />
        <CountGrid names={['dashboards', 'metrics']} counts={counts} />
      </Card>
      <SectionHeader title={t('backup.export.formatTitle')} />
      <FormatOptions selectedFormat={format} onSelect={setFormat} />
      <Banner tone="textMuted" message={t(`backup.export.${format}.hint`)} />
    </ScrollScreen>
  );
}
