import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../components/ui';

// A new code replaces the one on its way, and the server sends only a few an hour.
const COOLDOWN_SECONDS = 30;

export function ResendButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(
        () => setRemainingSeconds(seconds => seconds - 1),
        1000,
      );
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  function resendCode(): void {
    setRemainingSeconds(COOLDOWN_SECONDS);
    onPress();
  }

  if (isWaiting) {
    return (
      <Text color="textMuted">
        {t('account.code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label={t('account.code.resend')}
      onPress={resendCode}
    />
  );
}
