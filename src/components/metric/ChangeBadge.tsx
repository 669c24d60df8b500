import type { Trend } from '@rangeline/core';
import type { ReactElement } from 'react';
import { Badge, type IconName, type Tone } from '../ui';
import type { ChangeDescription } from './describeReading';

const ARROW_ICONS: Record<Trend['direction'], IconName> = {
  up: 'arrow-up',
  down: 'arrow-down',
  flat: 'arrow-right',
};

const SENTIMENT_TONES: Record<Trend['sentiment'], Tone> = {
  good: 'success',
  bad: 'danger',
  neutral: 'textMuted',
};

export function ChangeBadge({
  change,
}: {
  change: ChangeDescription;
}): ReactElement {
  return (
    <Badge
      label={change.text}
      spokenLabel={change.spokenLabel}
      tone={SENTIMENT_TONES[change.sentiment]}
      icon={change.direction ? ARROW_ICONS[change.direction] : undefined}
    />
  );
}
