import type { MilestoneGoal } from '@rangeline/core';
import type { ReactElement } from 'react';
import { MilestoneCard } from '../../components/milestone/MilestoneCard';
import { ListCard, ListRow } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';
import { describePace } from './describePace';

interface MilestonePreviewProps {
  trackedMetric: TrackedMetric;
  /** Undefined while the form is incomplete or invalid. */
  goal: MilestoneGoal | undefined;
}

export function MilestonePreview({
  trackedMetric,
  goal,
}: MilestonePreviewProps): ReactElement {
  const { metric, dashboard } = trackedMetric;
  const formatter = useFormatter();
  const prompt = {
    title: formatter.t('milestone.editor.promptTitle', { name: metric.name }),
    subtitle: formatter.t('milestone.editor.promptMessage'),
  };
  return (
    <>
      <ListCard>
        <ListRow
          icon="gauge-high"
          iconColor={resolvePaletteColor(dashboard.color)}
          {...(goal ? describePace(goal, metric, formatter) : prompt)}
        />
      </ListCard>
      {goal && <MilestoneCard trackedMetric={trackedMetric} milestone={goal} />}
    </>
  );
}
