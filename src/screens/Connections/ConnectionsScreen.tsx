import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel } from '../../account/hooks';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { ListFallback } from '../../components/request';
import { IconButton } from '../../components/ui';
import { useProviderList } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { ProviderList } from './ProviderList';

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { refreshProviders } = useServices().connections;
  const refreshControl = useRefreshControl(refreshProviders);
  const { providers, loadError } = useProviderList();
  const isExpired = useAccessLevel() === 'expired';
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = !isExpired && providers?.some(({ connection }) => connection);

  useEffect(() => {
    refreshProviders();
  }, [refreshProviders]);

  const editButton = (
    <IconButton
      icon={isEditing ? 'check' : 'pen'}
      label={t(isEditing ? 'common.done' : 'connections.edit')}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('connections.title')}
          action={canEdit && editButton}
        />
      }
      refreshControl={refreshControl}
    >
      {providers ? (
        <ProviderList
          providers={providers}
          loadError={loadError}
          canDisconnect={isEditing || isExpired}
        />
      ) : (
        <ListFallback loadError={loadError} onRetry={refreshProviders} />
      )}
    </ScrollScreen>
  );
}
