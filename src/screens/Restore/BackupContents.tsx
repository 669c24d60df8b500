import type { ReactElement } from 'react';
import type { BackupSummary } from '../../backup/summarizeBackup';
import { CountGrid } from '../../components/backup';
import {
  Card,
  CardHeading,
  ListCard,
  ListRow,
  resolveIconName,
} from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { resolvePaletteColor } from '../../theme';

interface BackupContentsProps {
  summary: BackupSummary;
  fileName: string;
}

export function BackupContents({
  summary,
  fileName,
}: BackupContentsProps): ReactElement {
  const { t, formatNumber, formatNearDate, formatTime, convertToLocal } =
    useFormatter();
  const { date, time } = convertToLocal(summary.exportedAt);
  const dateText = t('common.time.dayAndTime', {
    day: formatNearDate(date),
    time: formatTime(time),
  });

  function formatCount(
    name: 'metricCount' | 'entryCount',
    count: number,
  ): string {
    return t(`backup.restore.${name}`, { count, number: formatNumber(count) });
  }

  return (
    <>
      <Card tint="sky">
        <CardHeading
          icon="box-archive"
          color="sky"
          title={t('backup.restore.exportedAt', { date: dateText })}
          subtitle={fileName}
        />
        <CountGrid
          names={['metrics', 'entries', 'milestones', 'reminders']}
          counts={summary.counts}
        />
      </Card>
      {summary.dashboards.length > 0 && (
        <ListCard>
          {summary.dashboards.map(({ dashboard, metricCount, entryCount }) => (
            <ListRow
              key={dashboard.id}
              icon={resolveIconName(dashboard.symbol)}
              iconColor={resolvePaletteColor(dashboard.color)}
              title={dashboard.name}
              subtitle={`${formatCount('metricCount', metricCount)} · ${formatCount('entryCount', entryCount)}`}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
