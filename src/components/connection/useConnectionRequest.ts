import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyFailure } from '../../connections/connectionsApi';
import { showToast } from '../overlay';

interface ConnectionRequest {
  isPending: boolean;
  /** Shows a toast when `sendRequest` rejects. */
  runRequest(sendRequest: () => Promise<void>): Promise<void>;
}

export function useConnectionRequest(): ConnectionRequest {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    async runRequest(sendRequest) {
      setIsPending(true);
      await sendRequest().catch(error =>
        showToast({
          tone: 'danger',
          message: t(`connections.requestError.${classifyFailure(error)}`),
        }),
      );
      setIsPending(false);
    },
  };
}
