import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlusBadge } from '../../components/account/PlusBadge';
import { Badge, ListRow } from '../../components/ui';
import { listConnections } from '../../connections/connectionState';
import { useProviders } from '../../connections/hooks';

export function ConnectionsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = listConnections(useProviders());
  const hasProblem = connections.some(({ status }) => status !== 'active');
  const hasCount = connections.length > 0 && !hasProblem;
  return (
    <ListRow
      title={t('connections.title')}
      icon="link"
      iconColor="teal"
      detail={hasCount ? String(connections.length) : undefined}
      accessory={
        hasProblem ? (
          <Badge label={t('connections.states.error.badge')} tone="warning" />
        ) : (
          <PlusBadge />
        )
      }
      onPress={() => navigation.navigate('Connections')}
    />
  );
}
