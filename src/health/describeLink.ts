import type { LocalDate, Metric } from '@rangeline/core';
import type { Formatter } from '../format/createFormatter';
import type {
  HealthAvailability,
  HealthStoreKind,
} from '../platform/health/HealthStore';
import type { SourceNotice } from '../sources/Source';
import { findHealthType } from './healthLink';
import type { HealthImportState, LinkStatus } from './linkRegistry';

type LinkState =
  | LinkStatus['state']
  | Exclude<HealthAvailability, 'available'>
  | 'scheduled'
  | 'otherDevice';

type NoticeState = Exclude<LinkState, 'imported'>;

export type LinkRepair =
  'importHere' | 'allowAccess' | 'openSettings' | 'update' | 'retry';

/** Holds only primitives, so that a shallow comparison detects every change. */
export interface LinkNotice extends Omit<SourceNotice, 'action'> {
  state: NoticeState;
  /** `label` where there is more room than on a tile. */
  fullLabel: string;
  repair: LinkRepair | null;
}

const NOTICE_STYLES: Record<
  NoticeState,
  Pick<LinkNotice, 'tone' | 'icon' | 'repair'>
> = {
  importing: { tone: 'textMuted', icon: 'cloud-arrow-down', repair: null },
  scheduled: { tone: 'textMuted', icon: 'clock', repair: null },
  noData: { tone: 'textMuted', icon: 'circle-info', repair: 'openSettings' },
  otherDevice: {
    tone: 'textMuted',
    icon: 'mobile-screen',
    repair: 'importHere',
  },
  noAccess: { tone: 'warning', icon: 'lock', repair: 'allowAccess' },
  noAccessOrData: { tone: 'warning', icon: 'lock', repair: 'openSettings' },
  unavailable: { tone: 'warning', icon: 'link-slash', repair: null },
  updateRequired: { tone: 'warning', icon: 'download', repair: 'update' },
  failed: { tone: 'danger', icon: 'circle-exclamation', repair: 'retry' },
};

function getLinkState(
  { id, importStartDate }: Metric,
  { availability, statusesByMetricId }: HealthImportState,
  currentDate: LocalDate,
): LinkState {
  const state = statusesByMetricId.get(id)?.state;
  if (!state) {
    return 'otherDevice';
  }
  if (availability !== 'available') {
    return availability;
  }
  const isEmpty = state === 'noData' || state === 'noAccessOrData';
  const startsLater = importStartDate !== null && importStartDate > currentDate;
  return isEmpty && startsLater ? 'scheduled' : state;
}

/** Returns null for a metric with another source, and for a link that imports normally. */
export function describeLink(
  metric: Metric,
  importState: HealthImportState,
  storeKind: HealthStoreKind,
  { t, currentDate, formatDate }: Formatter,
): LinkNotice | null {
  const state =
    findHealthType(metric) && getLinkState(metric, importState, currentDate);
  if (!state || state === 'imported') {
    return null;
  }

  const tileState = state === 'noAccessOrData' ? 'noData' : state;
  const notice: LinkNotice = {
    ...NOTICE_STYLES[state],
    state,
    label: t(`health.states.${tileState}.label`),
    fullLabel: t(`health.states.${state}.label`),
    message: t(`health.states.${state}.message`, {
      store: t(`health.stores.${storeKind}`),
      date: formatDate(metric.importStartDate ?? currentDate, 'long'),
    }),
  };
  if (state === 'importing') {
    notice.progressFraction = importState.statusesByMetricId.get(
      metric.id,
    )?.progressFraction;
  }
  if (state === 'otherDevice' && importState.availability !== 'available') {
    notice.repair = null;
  }
  return notice;
}
