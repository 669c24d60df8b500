import type { Connection } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListCard,
  ListRow,
  ListSkeleton,
  SectionHeader,
} from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { describeRun } from './describeRun';
import { useRecentRuns } from './useRecentRuns';

interface RecentActivityProps {
  connection: Connection;
}

function RunList({ connection }: RecentActivityProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { runs, hasFailed, retryRequest } = useRecentRuns(connection);
  if (!runs) {
    return hasFailed ? (
      <Banner
        tone="textMuted"
        message={t('connections.activity.unavailable')}
        action={{ label: t('common.tryAgain'), onPress: retryRequest }}
      />
    ) : (
      <ListSkeleton rowCount={2} />
    );
  }
  if (runs.length === 0) {
    return (
      <Banner tone="textMuted" message={t('connections.activity.empty')} />
    );
  }
  return (
    <ListCard>
      {runs.map((run, index) => (
        <ListRow key={run.id} {...describeRun(run, index === 0, formatter)} />
      ))}
    </ListCard>
  );
}

export function RecentActivity(props: RecentActivityProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('connections.activity.title')} />
      <RunList {...props} />
    </>
  );
}
