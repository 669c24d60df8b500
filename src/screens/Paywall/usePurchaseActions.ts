import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountState } from '../../account/accountState';
import { useAccountState } from '../../account/hooks';
import { getErrorCode } from '../../api/ApiError';
import { showToast } from '../../components/overlay';
import type { Tone } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

const NOTICE_TONES = {
  pending: 'warning',
  cancelled: 'textMuted',
  purchaseFailed: 'danger',
  nothingToRestore: 'textMuted',
  restoreFailed: 'danger',
  inUse: 'warning',
  invalid: 'danger',
} satisfies Record<string, Tone>;

type NoticeName = keyof typeof NOTICE_TONES;
type ActionName = 'purchase' | 'restore';

export interface PurchaseActions {
  runningAction: ActionName | null;
  /** Why the user has no subscription yet. */
  notice: { tone: Tone; message: string } | null;
  /** The server refused the store account's purchase, so buying again cannot help. */
  needsRestore: boolean;
  purchaseSubscription(): void;
  restorePurchase(): void;
}

function getReceiptNoticeName({
  account,
  subscription,
  purchase,
}: AccountState): NoticeName | null {
  const status = account && !subscription.active ? purchase?.status : null;
  return status === 'inUse' || status === 'invalid' ? status : null;
}

function getFailureNoticeName(action: ActionName, error: unknown): NoticeName {
  return getErrorCode(error) === 'invalid_receipt'
    ? 'invalid'
    : `${action}Failed`;
}

export function usePurchaseActions(): PurchaseActions {
  const { t } = useTranslation();
  const { subscription, platform } = useServices();
  const receiptNoticeName = getReceiptNoticeName(useAccountState());
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [actionNoticeName, setActionNoticeName] = useState<NoticeName | null>(
    null,
  );

  async function runAction(
    name: ActionName,
    action: () => Promise<NoticeName | null>,
  ): Promise<void> {
    setRunningAction(name);
    setActionNoticeName(null);
    setActionNoticeName(
      await action().catch(error => getFailureNoticeName(name, error)),
    );
    setRunningAction(null);
  }

  async function purchaseSubscription(): Promise<NoticeName | null> {
    const status = await subscription.purchaseSubscription();
    if (status !== 'purchased') {
      return status;
    }
    platform.haptics.playFeedback('success');
    return null;
  }

  async function restorePurchase(): Promise<NoticeName | null> {
    if (!(await subscription.restorePurchase())) {
      return 'nothingToRestore';
    }
    showToast({ message: t('paywall.restored') });
    return null;
  }

  const noticeName = actionNoticeName ?? receiptNoticeName;
  return {
    runningAction,
    needsRestore: receiptNoticeName !== null,
    notice: noticeName && {
      tone: NOTICE_TONES[noticeName],
      message: t(`paywall.notice.${noticeName}`),
    },
    purchaseSubscription: () => runAction('purchase', purchaseSubscription),
    restorePurchase: () => runAction('restore', restorePurchase),
  };
}
