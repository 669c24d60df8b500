import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, ListCard, ListRow, SectionHeader } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';
import { useSyncStatus } from '../../sync/hooks';
import { findRows } from '../../sync/rowLookup';
import { describeRejectedRows } from './describeRejectedRows';

const MAX_LISTED_ROWS = 10;

/** The rows that the server refused, each with a link to its editor. */
export function RejectedRows(): ReactElement | null {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { repositories, syncQueue } = useServices();
  const { rejectedCount } = useSyncStatus();
  if (rejectedCount === 0) {
    return null;
  }

  const { t, formatNumber } = formatter;
  const rows = findRows(
    repositories,
    syncQueue.listRejectedKeys(MAX_LISTED_ROWS),
  );
  const unlistedCount = rejectedCount - MAX_LISTED_ROWS;
  return (
    <>
      <SectionHeader title={t('sync.rejected.title')} />
      <Banner
        tone="danger"
        message={t('sync.rejected.message', { count: rejectedCount })}
      />
      <ListCard>
        {describeRejectedRows(rows, repositories.metrics, formatter).map(
          ({ id, editorRoute, ...texts }) => (
            <ListRow
              key={id}
              {...texts}
              onPress={
                editorRoute
                  ? () =>
                      navigation.dispatch(
                        CommonActions.navigate(
                          editorRoute.name,
                          editorRoute.params,
                        ),
                      )
                  : undefined
              }
            />
          ),
        )}
        {unlistedCount > 0 && (
          <ListRow
            titleColor="textMuted"
            title={t('sync.rejected.more', {
              number: formatNumber(unlistedCount),
            })}
          />
        )}
      </ListCard>
    </>
  );
}
