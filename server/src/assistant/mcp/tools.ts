import type { AssistantScope } from '@rangeline/core';
import {
  addedEntrySchema,
  dashboardFilterSchema,
  dashboardListSchema,
  DEFAULT_PERIOD_DAYS,
  entryToolInputSchema,
  insightListSchema,
  MAX_VALUE_COUNT,
  metricDetailSchema,
  metricFilterSchema,
  metricListSchema,
  metricToolInputSchema,
  PAGE_SIZE,
  pageRequestSchema,
  periodToolInputSchema,
  valueListSchema,
} from '@rangeline/core/assistant';
import type { z } from 'zod';
import type { AssistantContext } from '../AssistantContext';
import {
  addEntry,
  getMetric,
  listDashboards,
  listInsights,
  listMetrics,
  listValues,
} from '../service';

interface Tool<Input = unknown, Output = unknown> {
  name: string;
  title: string;
  description: string;
  scope: AssistantScope;
  inputSchema: z.ZodType<Input>;
  outputSchema: z.ZodType<Output>;
  handleCall(context: AssistantContext, input: Input): Promise<Output>;
}

/** Checks `handleCall` against the tool's schemas. */
function defineTool<Input, Output>(tool: Tool<Input, Output>): Tool {
  return tool;
}

export const TOOLS = [
  defineTool({
    name: 'get_metric',
    title: 'Get a metric',
    description: `Answers "how is X going?" in one call: a metric's current value, target range status, weekly trend, streak, milestones and the daily values of the last ${DEFAULT_PERIOD_DAYS} days. Pass the name that the user said, without listing first: a unique part of a name works, and an unknown name returns the metrics to choose from.`,
    scope: 'read',
    inputSchema: metricToolInputSchema,
    outputSchema: metricDetailSchema,
    handleCall: (context, { metric }) => getMetric(context, metric),
  }),
  defineTool({
    name: 'list_metrics',
    title: 'List or search metrics',
    description: `Lists the metrics that the user tracks, ${PAGE_SIZE} at a time, each with its current value, target range status and weekly trend. Use it for an overview or to search by name or unit. For one metric, use get_metric.`,
    scope: 'read',
    inputSchema: metricFilterSchema,
    outputSchema: metricListSchema,
    handleCall: listMetrics,
  }),
  defineTool({
    name: 'list_values',
    title: 'List daily values',
    description: `Lists a metric's daily values for any period, with their minimum, maximum, average and sum. It returns one value for each day that has entries, and at most the newest ${MAX_VALUE_COUNT}.`,
    scope: 'read',
    inputSchema: periodToolInputSchema,
    outputSchema: valueListSchema,
    handleCall: (context, { metric, ...period }) =>
      listValues(context, metric, period),
  }),
  defineTool({
    name: 'list_insights',
    title: 'List insights',
    description:
      'Answers "what stands out?" across metrics: the biggest change of this week, the longest current streak of days in a target range, and every milestone that is behind. The list is empty if there are none.',
    scope: 'read',
    inputSchema: dashboardFilterSchema,
    outputSchema: insightListSchema,
    handleCall: listInsights,
  }),
  defineTool({
    name: 'list_dashboards',
    title: 'List dashboards',
    description:
      'Lists the dashboards by which the user groups metrics, such as "Fitness". Their ids filter list_metrics and list_insights.',
    scope: 'read',
    inputSchema: pageRequestSchema,
    outputSchema: dashboardListSchema,
    handleCall: listDashboards,
  }),
  defineTool({
    name: 'add_entry',
    title: 'Log a value',
    description:
      "Logs one value that the user asked to record, on all their devices. Pass the metric's whole name or its id, without listing first: an unknown or ambiguous name adds nothing and returns the metrics to choose from. Only the user can edit or delete an entry, in the app, so do not log a second value to correct one.",
    scope: 'write',
    inputSchema: entryToolInputSchema,
    outputSchema: addedEntrySchema,
    handleCall: (context, { metric, ...entry }) =>
      addEntry(context, metric, entry),
  }),
];
