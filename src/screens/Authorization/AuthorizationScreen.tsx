import type { Provider } from '@rangeline/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingProvider } from '../../components/connection';
import { Screen, ScreenHeader } from '../../components/layout';
import { useProvider } from '../../connections/hooks';
import { ConsentPage } from './ConsentPage';
import { FailureView } from './FailureView';
import { ProgressView } from './ProgressView';
import { useAuthorization } from './useAuthorization';
import { useAuthorizationExit } from './useAuthorizationExit';

type AuthorizationScreenProps = StaticScreenProps<{ providerId: string }>;

function AuthorizationFlow({ provider }: { provider: Provider }): ReactElement {
  const { state, handleNavigation, handleLoadError, restartAuthorization } =
    useAuthorization(provider.id);
  useAuthorizationExit(provider, state.phase);

  switch (state.phase) {
    case 'starting':
      return <ProgressView provider={provider} step="opening" />;
    case 'consent':
      return (
        <ConsentPage
          url={state.authorizationUrl}
          onNavigate={handleNavigation}
          onLoadError={handleLoadError}
          loadingView={<ProgressView provider={provider} step="opening" />}
        />
      );
    case 'completing':
    case 'connected':
      return <ProgressView provider={provider} step="completing" />;
    case 'failed':
      return (
        <FailureView
          providerName={provider.name}
          failure={state.failure}
          onRetry={restartAuthorization}
        />
      );
  }
}

export function AuthorizationScreen({
  route,
}: AuthorizationScreenProps): ReactElement {
  const { t } = useTranslation();
  const provider = useProvider(route.params.providerId);
  const title = provider && t('authorization.title', { name: provider.name });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {provider ? (
        <AuthorizationFlow provider={provider} />
      ) : (
        <MissingProvider />
      )}
    </Screen>
  );
}
