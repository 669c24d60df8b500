import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useConfirmation } from '../../components/overlay';
import { useServices } from '../../services/ServicesContext';

interface TokenCopy {
  copiedText: string | null;
  copyText(text: string): void;
}

/** Asks before the screen closes while nothing is copied, since the token is shown only once. */
export function useTokenCopy(): TokenCopy {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard, haptics } = useServices().platform;
  const requestConfirmation = useConfirmation();
  const [copiedText, setCopiedText] = useState<string | null>(null);

  usePreventRemove(copiedText === null, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('assistant.leave.title'),
      message: t('assistant.leave.message'),
      confirmLabel: t('assistant.leave.confirm'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return {
    copiedText,
    copyText(text) {
      clipboard.copyText(text);
      haptics.playFeedback('success');
      AccessibilityInfo.announceForAccessibility(t('assistant.created.copied'));
      setCopiedText(text);
    },
  };
}
