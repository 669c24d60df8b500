import type { Milestone, MilestoneGoal } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditorExit, useZodForm } from '../../components/form';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { useConfirmation } from '../../components/overlay';
import { Button, IconButton } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { MilestoneFields } from './MilestoneFields';
import {
  createMilestoneFormSchema,
  getMilestoneFormDefaults,
} from './milestoneForm';
import { MilestonePreview } from './MilestonePreview';

interface MilestoneEditorProps {
  trackedMetric: TrackedMetric;
  /** The milestone to edit; without it, the editor creates one. */
  milestone: Milestone | undefined;
}

export function MilestoneEditor({
  trackedMetric,
  milestone,
}: MilestoneEditorProps): ReactElement {
  const { metric, dailyValues } = trackedMetric;
  const { tracker } = useServices();
  const formatter = useFormatter();
  const { t } = formatter;
  const schema = createMilestoneFormSchema(formatter);
  const form = useZodForm(
    schema,
    getMilestoneFormDefaults(milestone, dailyValues, formatter),
  );
  const draftGoal = schema.safeParse(useWatch({ control: form.control })).data;
  const writeAndExit = useEditorExit(form.formState.isDirty);
  const requestConfirmation = useConfirmation();

  function saveMilestone(goal: MilestoneGoal): void {
    writeAndExit(() =>
      milestone
        ? tracker.updateMilestone(milestone.id, goal)
        : tracker.createMilestone(metric.id, goal),
    );
  }

  async function deleteMilestone(milestoneId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('milestone.editor.deleteTitle'),
      message: t('milestone.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      writeAndExit(() => tracker.deleteMilestone(milestoneId));
    }
  }

  const deleteButton = milestone && (
    <IconButton
      icon="trash-can"
      label={t('milestone.editor.delete')}
      onPress={() => deleteMilestone(milestone.id)}
    />
  );
  const title = t(`milestone.editor.${milestone ? 'editTitle' : 'newTitle'}`);
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} action={deleteButton} />}
      footer={
        <Button
          label={t('common.save')}
          onPress={form.handleSubmit(saveMilestone)}
        />
      }
    >
      <MilestoneFields form={form} unit={metric.unit} isNew={!milestone} />
      <MilestonePreview trackedMetric={trackedMetric} goal={draftGoal} />
    </ScrollScreen>
  );
}
