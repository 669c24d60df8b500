import {
  createTombstone,
  milestoneSchema,
  type Milestone,
  type MilestoneGoal,
} from '@rangeline/core';
import type { ActionContext } from './actionContext';
import { createSyncedRow, reviseRow } from './rowVersions';

export interface MilestoneActions {
  createMilestone(metricId: string, goal: MilestoneGoal): Milestone;
  updateMilestone(milestoneId: string, goal: MilestoneGoal): void;
  deleteMilestone(milestoneId: string): void;
}

export function createMilestoneActions({
  repositories: { milestones },
  writer,
  clock,
}: ActionContext): MilestoneActions {
  return {
    createMilestone(metricId, goal) {
      const milestone = milestoneSchema.parse({
        ...goal,
        ...createSyncedRow(clock),
        metricId,
      });
      writer.saveRows({ milestones: [milestone] });
      return milestone;
    },

    updateMilestone(milestoneId, goal) {
      const milestone = reviseRow(milestones.getRow(milestoneId), goal, clock);
      writer.saveRows({ milestones: [milestoneSchema.parse(milestone)] });
    },

    deleteMilestone(milestoneId) {
      writer.saveRows({
        milestones: [
          createTombstone(
            milestones.getRow(milestoneId),
            clock.getCurrentTime(),
          ),
        ],
      });
    },
  };
}
