import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { hideToast, useConfirmation } from '../overlay';
import { useGuardedWrite } from './useGuardedWrite';

/** Runs `writeChanges`, then `exitEditor` (by default, back). A failed write keeps the form. */
type WriteAndExit = (writeChanges: () => void, exitEditor?: () => void) => void;

/** Asks before an editor with unsaved changes closes, and returns the way to save it. */
export function useEditorExit(hasUnsavedChanges: boolean): WriteAndExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const requestConfirmation = useConfirmation();
  const attemptWrite = useGuardedWrite();
  const isWritten = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isWritten.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (writeChanges, exitEditor = navigation.goBack) => {
    // A second tap during the closing animation must not save twice.
    if (isWritten.current) {
      return;
    }
    // The error of an earlier attempt would cover the next screen's header.
    hideToast();
    if (attemptWrite(writeChanges)) {
      isWritten.current = true;
      haptics.playFeedback('success');
      exitEditor();
    }
  };
}
