import { MAX_TOKEN_COUNT, type CreatedToken } from '@rangeline/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';
import { classifyFailure } from '../../api/requestFailure';
import { TextField, useEditorExit, useZodForm } from '../../components/form';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { showToast } from '../../components/overlay';
import { Button, Card } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { LifetimeField } from './LifetimeField';
import { ScopesField } from './ScopesField';
import {
  getExpiryTime,
  tokenFormSchema,
  type TokenFormValues,
} from './tokenForm';

interface TokenEditorProps {
  onCreate: (createdToken: CreatedToken) => void;
}

function describeFailure(error: unknown, t: TFunction): string {
  switch (getErrorCode(error)) {
    case 'token_limit_reached':
      return t('assistant.editor.limitReached', {
        maximum: String(MAX_TOKEN_COUNT),
      });
    case 'subscription_required':
      return t('assistant.subscriptionEnded');
    default:
      return t(`common.request.${classifyFailure(error)}.error`);
  }
}

export function TokenEditor({ onCreate }: TokenEditorProps): ReactElement {
  const { t } = useTranslation();
  const { assistantTokens, platform } = useServices();
  const { control, handleSubmit, formState } = useZodForm(tokenFormSchema, {
    name: '',
    scopes: ['read', 'write'],
    lifetime: 'quarter',
  });
  useEditorExit(formState.isDirty);

  async function createToken({
    name,
    scopes,
    lifetime,
  }: TokenFormValues): Promise<void> {
    const expiresAt = getExpiryTime(lifetime, platform.clock.getCurrentTime());
    try {
      onCreate(await assistantTokens.createToken({ name, scopes, expiresAt }));
      platform.haptics.playFeedback('success');
    } catch (error) {
      showToast({ tone: 'danger', message: describeFailure(error, t) });
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('assistant.newToken')} />}
      footer={
        <Button
          label={t('assistant.editor.create')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(createToken)}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('assistant.editor.name')}
          placeholder={t('assistant.editor.namePlaceholder')}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <ScopesField control={control} />
      </Card>
      <Card>
        <LifetimeField control={control} />
      </Card>
    </ScrollScreen>
  );
}
