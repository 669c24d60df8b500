import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../components/overlay';
import { Button, Card } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInStep } from './SignInStep';
import { useSignInRequest } from './useSignInRequest';

interface CodeStepProps {
  email: string;
  /** A rejection is shown beside the field. */
  onSubmit: (code: string) => Promise<void>;
  onChangeEmail: () => void;
}

function isCompleteCode(code: string): boolean {
  return signInCodeSchema.safeParse(code).success;
}

export function CodeStep({
  email,
  onSubmit,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const { isRunning, errorMessage, setErrorMessage, runRequest } =
    useSignInRequest();
  const [code, setCode] = useState('');

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrorMessage(undefined);
    // Submitting an unchanged code would use up one of its attempts.
    if (newCode !== code && isCompleteCode(newCode)) {
      runRequest(() => onSubmit(newCode));
    }
  }

  function submitCode(): void {
    if (isCompleteCode(code)) {
      runRequest(() => onSubmit(code));
    } else {
      setErrorMessage(t('account.code.incomplete'));
    }
  }

  async function resendCode(): Promise<void> {
    await signIn.requestCode(email);
    setCode('');
    showToast({ message: t('account.code.resent') });
  }

  return (
    <SignInStep
      icon="envelope-open-text"
      title={t('account.code.title')}
      message={t('account.code.message', {
        email,
        minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
      })}
      footer={
        <Button
          label={t('account.signIn')}
          isLoading={isRunning}
          onPress={submitCode}
        />
      }
    >
      <Card>
        <CodeField code={code} error={errorMessage} onChange={changeCode} />
      </Card>
      <View style={styles.links}>
        <ResendButton onPress={() => runRequest(resendCode)} />
        <Button
          variant="link"
          label={t('account.code.changeEmail')}
          isDisabled={isRunning}
          onPress={onChangeEmail}
        />
      </View>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
