import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyFailure } from '../../api/requestFailure';
import { showToast } from '../overlay';

interface RequestRunner {
  isPending: boolean;
  /** Shows a toast when `sendRequest` rejects. */
  runRequest(sendRequest: () => Promise<void>): Promise<void>;
}

export function useRequest(): RequestRunner {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    async runRequest(sendRequest) {
      setIsPending(true);
      await sendRequest().catch(error =>
        showToast({
          tone: 'danger',
          message: t(`common.request.${classifyFailure(error)}.error`),
        }),
      );
      setIsPending(false);
    },
  };
}
