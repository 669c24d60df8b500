import { getAccessLevel, type AccountState } from '../../account/accountState';
import type { IconName, Tone } from '../../components/ui';
import type { Formatter } from '../../format/createFormatter';
import type { SyncProgress, SyncStatus } from '../../sync/syncStatus';

const STATE_APPEARANCES = {
  off: { icon: 'cloud', tone: 'textMuted' },
  signedOut: { icon: 'user-lock', tone: 'warning' },
  expired: { icon: 'circle-pause', tone: 'danger' },
  confirming: { icon: 'hourglass-half', tone: 'textMuted' },
  offline: { icon: 'plane', tone: 'textMuted' },
  retrying: { icon: 'triangle-exclamation', tone: 'warning' },
  syncing: { icon: 'arrows-rotate', tone: 'textMuted' },
  synced: { icon: 'check', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type SyncState = keyof typeof STATE_APPEARANCES;

interface SyncBadge {
  label: string;
  tone: Tone;
}

export interface SyncDescription {
  state: SyncState;
  icon: IconName;
  tone: Tone;
  title: string;
  lastSyncText: string | undefined;
  explanation: string | undefined;
  badges: SyncBadge[];
  progress: { label: string; fraction: number } | null;
}

function getSyncState(
  accountState: AccountState,
  status: SyncStatus,
): SyncState {
  const accessLevel = getAccessLevel(accountState);
  if (accessLevel !== 'active') {
    return accessLevel === 'free' ? 'off' : accessLevel;
  }
  if (!status.isOnline) {
    return 'offline';
  }
  if (!accountState.subscription.active) {
    return 'confirming';
  }
  if (status.isSyncing) {
    return 'syncing';
  }
  if (status.failureCount > 0) {
    return 'retrying';
  }
  return status.pendingCount > 0 || !status.lastSyncAt ? 'syncing' : 'synced';
}

function listCountBadges(
  { pendingCount, rejectedCount }: SyncStatus,
  { t, formatNumber }: Formatter,
): SyncBadge[] {
  const badges: SyncBadge[] = [];
  if (pendingCount > 0) {
    badges.push({
      label: t('sync.badge.pending', { number: formatNumber(pendingCount) }),
      tone: 'warning',
    });
  }
  if (rejectedCount > 0) {
    badges.push({
      label: t('sync.badge.rejected', { number: formatNumber(rejectedCount) }),
      tone: 'danger',
    });
  }
  return badges;
}

function describeProgress(
  { direction, completedCount, totalCount }: SyncProgress,
  { t, formatNumber }: Formatter,
): SyncDescription['progress'] {
  return {
    label: t(`sync.progress.${direction}`, {
      completed: formatNumber(completedCount),
      total: formatNumber(totalCount),
    }),
    fraction: completedCount / totalCount,
  };
}

export function describeSync(
  accountState: AccountState,
  status: SyncStatus,
  formatter: Formatter,
  now: Date,
): SyncDescription {
  const { t, formatTimeAgo } = formatter;
  const state = getSyncState(accountState, status);
  const { icon, tone } = STATE_APPEARANCES[state];
  const isHealthy = state === 'syncing' || state === 'synced';
  const isPartlySynced = state === 'synced' && status.rejectedCount > 0;
  const timeAgo = status.lastSyncAt && formatTimeAgo(status.lastSyncAt, now);
  const stateBadge = { label: t(`sync.badge.${state}`, { timeAgo }), tone };
  const countBadges = listCountBadges(status, formatter);
  return {
    state,
    icon: isPartlySynced ? 'triangle-exclamation' : icon,
    tone: isPartlySynced ? 'warning' : tone,
    title: t(`sync.state.${isPartlySynced ? 'partlySynced' : state}`),
    lastSyncText: timeAgo ? t('sync.lastSync', { timeAgo }) : undefined,
    explanation: isHealthy ? undefined : t(`sync.explanation.${state}`),
    badges:
      isHealthy && countBadges.length > 0
        ? countBadges
        : [stateBadge, ...countBadges],
    progress: status.progress && describeProgress(status.progress, formatter),
  };
}
