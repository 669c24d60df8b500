import {
  addedEntrySchema,
  dashboardFilterSchema,
  dashboardListSchema,
  entryRequestSchema,
  insightListSchema,
  metricDetailSchema,
  metricFilterSchema,
  metricListSchema,
  metricReferenceSchema,
  pageRequestSchema,
  periodRequestSchema,
  valueListSchema,
} from '@rangeline/core/assistant';
import { z } from 'zod';
import type { App } from '../http/App';
import { requireScope } from './guards';
import {
  addEntry,
  getMetric,
  listDashboards,
  listInsights,
  listMetrics,
  listValues,
} from './service';

export const OPEN_API_FIELDS = {
  tags: ['Assistant'],
  security: [{ assistantToken: [] }],
};

const metricParamsSchema = z.object({ id: metricReferenceSchema });

export function registerRestRoutes(app: App): void {
  app.get(
    '/assistant/dashboards',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'listDashboards',
        summary: 'List dashboards',
        querystring: pageRequestSchema,
        response: { 200: dashboardListSchema },
      },
    },
    ({ assistant, query }) => listDashboards(assistant, query),
  );

  app.get(
    '/assistant/metrics',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'listMetrics',
        summary: 'List or search metrics, with value, range status and trend',
        querystring: metricFilterSchema,
        response: { 200: metricListSchema },
      },
    },
    ({ assistant, query }) => listMetrics(assistant, query),
  );

  app.get(
    '/assistant/metrics/:id',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'getMetric',
        summary: 'Read one metric with its milestones and recent values',
        params: metricParamsSchema,
        response: { 200: metricDetailSchema },
      },
    },
    ({ assistant, params }) => getMetric(assistant, params.id),
  );

  app.get(
    '/assistant/metrics/:id/values',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'listValues',
        summary: "List a metric's daily values for a period",
        params: metricParamsSchema,
        querystring: periodRequestSchema,
        response: { 200: valueListSchema },
      },
    },
    ({ assistant, params, query }) => listValues(assistant, params.id, query),
  );

  app.get(
    '/assistant/insights',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'listInsights',
        summary:
          'List the biggest change, the longest streak and milestones at risk',
        querystring: dashboardFilterSchema,
        response: { 200: insightListSchema },
      },
    },
    ({ assistant, query }) => listInsights(assistant, query),
  );

  app.post(
    '/assistant/metrics/:id/entries',
    {
      onRequest: requireScope('write'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'addEntry',
        summary: 'Add an entry to a metric',
        params: metricParamsSchema,
        body: entryRequestSchema,
        response: { 201: addedEntrySchema },
      },
    },
    async ({ assistant, params, body }, reply) =>
      reply.code(201).send(await addEntry(assistant, params.id, body)),
  );
}
