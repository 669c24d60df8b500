import { emailSchema } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccountState } from '../../account/hooks';
import { FieldError, TextField, useZodForm } from '../../components/form';
import { Button, Card, ListCard, ListRow } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { SignInStep } from './SignInStep';
import { useSignInRequest } from './useSignInRequest';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

function useSignInReason(): 'expired' | 'purchased' | 'default' {
  const { expiredAccount, purchase } = useAccountState();
  if (expiredAccount) {
    return 'expired';
  }
  return purchase ? 'purchased' : 'default';
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useServices();
  const reason = useSignInReason();
  const { isRunning, errorMessage, runRequest } = useSignInRequest();
  const emailFieldSchema = z
    .string()
    .refine(
      text => emailSchema.safeParse(text).success,
      t('account.email.invalid'),
    )
    .pipe(emailSchema);
  const { control, handleSubmit } = useZodForm(
    z.object({ email: emailFieldSchema }),
    {
      email: initialEmail,
    },
  );

  const requestCode = handleSubmit(({ email }) =>
    runRequest(async () => {
      await signIn.requestCode(email);
      onCodeSent(email);
    }),
  );

  return (
    <SignInStep
      icon="cloud"
      title={t(`account.email.${reason}.title`)}
      message={t(`account.email.${reason}.message`)}
      footer={
        <Button
          label={t('account.email.submit')}
          isLoading={isRunning}
          onPress={requestCode}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="email"
          label={t('account.email.label')}
          placeholder={t('account.email.placeholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => requestCode()}
        />
        {errorMessage ? <FieldError message={errorMessage} /> : null}
      </Card>
      <ListCard>
        <ListRow
          icon="shield-halved"
          iconColor="blue"
          title={t('account.email.uploadTitle')}
          subtitle={t('account.email.uploadNotice')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </SignInStep>
  );
}
