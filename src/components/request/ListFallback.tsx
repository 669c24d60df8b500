import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestFailure } from '../../api/requestFailure';
import { Button, ListSkeleton, StateMessage } from '../ui';
import { useRequest } from './useRequest';

interface ListFallbackProps {
  loadError: RequestFailure | null;
  onRetry: () => Promise<void>;
}

/** Stands in for a list from the server until it has loaded once. */
export function ListFallback({
  loadError,
  onRetry,
}: ListFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, runRequest } = useRequest();
  if (!loadError) {
    return <ListSkeleton />;
  }
  return (
    <StateMessage
      icon={loadError === 'offline' ? 'wifi' : 'cloud-bolt'}
      color="warning"
      title={t(`common.request.${loadError}.title`)}
      message={t(`common.request.${loadError}.message`)}
    >
      <Button
        label={t('common.tryAgain')}
        isLoading={isPending}
        onPress={() => runRequest(onRetry)}
      />
    </StateMessage>
  );
}
