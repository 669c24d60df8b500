import type { AssistantToken } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirmation } from '../../components/overlay';
import { useRequest } from '../../components/request';
import { Button } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

interface RevokeButtonProps {
  token: AssistantToken;
  /** An expired token has no access to lose, so it is removed without a confirmation. */
  isExpired: boolean;
}

export function RevokeButton({
  token: { id, name },
  isExpired,
}: RevokeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { assistantTokens } = useServices();
  const requestConfirmation = useConfirmation();
  const { isPending, runRequest } = useRequest();
  const action = isExpired ? 'remove' : 'revoke';

  function confirmRevocation(): Promise<boolean> {
    return requestConfirmation({
      title: t('assistant.revoke.title', { name }),
      message: t('assistant.revoke.message'),
      confirmLabel: t('assistant.revoke.label'),
    });
  }

  async function revokeToken(): Promise<void> {
    if (isExpired || (await confirmRevocation())) {
      await runRequest(async () => {
        await assistantTokens.revokeToken(id);
        showToast({ message: t(`assistant.${action}.done`, { name }) });
      });
    }
  }

  return (
    <Button
      variant={isExpired ? 'secondary' : 'destructive'}
      isCompact
      label={t(`assistant.${action}.label`)}
      spokenLabel={t(`assistant.${action}.spokenLabel`, { name })}
      isLoading={isPending}
      onPress={revokeToken}
    />
  );
}
