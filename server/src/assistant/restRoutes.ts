import type { App } from '../http/App';
import { requireScope } from './guards';
import {
  dashboardFilterSchema,
  entryRequestSchema,
  metricFilterSchema,
  metricReferenceSchema,
  pageRequestSchema,
  periodRequestSchema,
} from './schemas/requests';
import {
  addedEntrySchema,
  dashboardListSchema,
  insightListSchema,
  metricDetailSchema,
  metricListSchema,
  valueListSchema,
} from './schemas/responses';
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
    '/assistant/metrics/:metric',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'getMetric',
        summary: 'Read one metric with its milestones and recent values',
        params: metricReferenceSchema,
        response: { 200: metricDetailSchema },
      },
    },
    ({ assistant, params }) => getMetric(assistant, params.metric),
  );

  app.get(
    '/assistant/metrics/:metric/values',
    {
      onRequest: requireScope('read'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'listValues',
        summary: "List a metric's daily values for a period",
        params: metricReferenceSchema,
        querystring: periodRequestSchema,
        response: { 200: valueListSchema },
      },
    },
    ({ assistant, params, query }) =>
      listValues(assistant, params.metric, query),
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
    '/assistant/metrics/:metric/entries',
    {
      onRequest: requireScope('write'),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'addEntry',
        summary: 'Add an entry to a metric',
        params: metricReferenceSchema,
        body: entryRequestSchema,
        response: { 201: addedEntrySchema },
      },
    },
    async ({ assistant, params, body }, reply) =>
      reply.code(201).send(await addEntry(assistant, params.metric, body)),
  );
}
