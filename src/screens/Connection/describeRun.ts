import type { ConnectionErrorCode, ConnectionRun } from '@rangeline/core';
import type { IconName, Tone } from '../../components/ui';
import type { Formatter } from '../../format/createFormatter';

const COUNT_KINDS = ['added', 'corrected', 'deleted', 'skipped'] as const;

const ERROR_ICONS: Partial<Record<ConnectionErrorCode, IconName>> = {
  access_refused: 'lock',
  access_revoked: 'link-slash',
  provider_timeout: 'hourglass-half',
  rate_limited: 'clock',
};

interface RunDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  iconColor: Tone;
}

export function describeRun(
  run: ConnectionRun,
  isLatest: boolean,
  { t, formatNumber, formatDayAndTime, convertToLocal }: Formatter,
): RunDescription {
  const { errorCode } = run;
  const timeText = formatDayAndTime(convertToLocal(run.finishedAt));
  if (errorCode) {
    const isRevoked = errorCode === 'access_revoked';
    const retryText = t('connections.activity.triedAgain');
    return {
      title: t(`connections.errors.${errorCode}.title`),
      subtitle: isLatest || isRevoked ? timeText : `${timeText} · ${retryText}`,
      icon: ERROR_ICONS[errorCode] ?? 'triangle-exclamation',
      iconColor: isRevoked ? 'danger' : 'warning',
    };
  }

  const [title = t('connections.activity.nothingNew'), ...otherCountTexts] =
    COUNT_KINDS.flatMap(kind => {
      const count = run[`${kind}Count`];
      const countText = formatNumber(count);
      return count > 0
        ? t(`connections.activity.${kind}`, { count, countText })
        : [];
    });
  return {
    title,
    subtitle: [timeText, ...otherCountTexts].join(' · '),
    icon: 'check',
    iconColor: 'success',
  };
}
