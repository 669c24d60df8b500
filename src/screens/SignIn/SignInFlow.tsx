import type { SignInResponse } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccessLevel } from '../../account/accountState';
import { useAccountState } from '../../account/hooks';
import { showToast } from '../../components/overlay';
import { useServices } from '../../services/ServicesContext';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { UploadStep } from './UploadStep';

type Step =
  | { name: 'email' | 'code'; email: string }
  | { name: 'upload'; credentials: SignInResponse };

/** Asks for the email, the code and, on a device with data, the consent to upload it. */
export function SignInFlow({
  onSignedIn,
}: {
  onSignedIn?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { signIn, session, repositories, platform } = useServices();
  const { expiredAccount } = useAccountState();
  const [step, setStep] = useState<Step>({
    name: 'email',
    email: expiredAccount?.email ?? '',
  });

  async function completeSignIn(credentials: SignInResponse): Promise<void> {
    await signIn.completeSignIn(credentials);
    platform.haptics.playFeedback('success');
    const isActive = getAccessLevel(session.store.getState()) === 'active';
    showToast({
      message: isActive
        ? t('account.signedIn.message', { email: credentials.account.email })
        : t('account.signedIn.withoutPlus'),
    });
    onSignedIn?.();
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    const credentials = await signIn.verifyCode(email, code);
    // Tombstones count as data, because uploading them deletes rows in the account.
    if (repositories.dashboards.listRows().length > 0) {
      setStep({ name: 'upload', credentials });
    } else {
      await completeSignIn(credentials);
    }
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={email => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onSubmit={code => verifyCode(step.email, code)}
          onChangeEmail={() => setStep({ ...step, name: 'email' })}
        />
      );
    case 'upload':
      return (
        <UploadStep
          credentials={step.credentials}
          onAccept={() => completeSignIn(step.credentials)}
        />
      );
  }
}
