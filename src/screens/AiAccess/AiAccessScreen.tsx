import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel } from '../../account/hooks';
import { useTokenList } from '../../assistant/useTokenList';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { ListFallback } from '../../components/request';
import { Button } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { TokenList } from './TokenList';

export function AiAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshTokens } = useServices().assistantTokens;
  const refreshControl = useRefreshControl(refreshTokens);
  const { tokens, loadError } = useTokenList();
  const canCreate = useAccessLevel() === 'active' && tokens !== null;
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('assistant.title')} />}
      footer={
        canCreate && (
          <Button
            icon="plus"
            label={t('assistant.newToken')}
            onPress={() => navigation.navigate('NewToken')}
          />
        )
      }
      refreshControl={refreshControl}
    >
      {tokens ? (
        <TokenList tokens={tokens} loadError={loadError} />
      ) : (
        <ListFallback loadError={loadError} onRetry={refreshTokens} />
      )}
    </ScrollScreen>
  );
}
