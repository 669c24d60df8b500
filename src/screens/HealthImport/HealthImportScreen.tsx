import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { useHealthImportState } from '../../health/hooks';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { StoreCard } from './StoreCard';
import { StoreProblem } from './StoreProblem';
import { TypeSections } from './TypeSections';

export function HealthImportScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const availability = useHealthImportState(state => state.availability);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('health.title')} />}
      refreshControl={refreshControl}
    >
      {availability === 'available' ? (
        <>
          <StoreCard />
          <TypeSections />
        </>
      ) : (
        <StoreProblem availability={availability} />
      )}
    </ScrollScreen>
  );
}
