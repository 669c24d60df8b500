import { sql } from 'kysely';
import {
  buildDailyEntries,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const PING = { jsonrpc: '2.0', id: 1, method: 'ping' };
const ACCEPT_HEADER = { accept: 'application/json, text/event-stream' };
const ROWS = {
  metrics: [buildMetric({ rangeMax: 77 })],
  milestones: [buildMilestone()],
  entries: buildDailyEntries([80, 80, ...Array(7).fill(76)]),
};

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe.each([
  ['2025', 'legacy'],
  ['2026', { pin: '2026-07-28' }],
] as const)('the official client with the %s protocol', (_year, mode) => {
  it.each([
    [
      'get_metric',
      { metric: 'weight' },
      {
        currentValue: 76,
        streak: { dayCount: 7 },
        milestones: [{ pace: 'behind' }],
      },
    ],
    ['list_metrics', {}, { metrics: [{ trend: { changePercent: -5 } }] }],
    [
      'list_values',
      { metric: 'weight', startDate: '2027-01-09' },
      { values: [{ date: '2027-01-09', value: 76 }] },
    ],
    [
      'list_insights',
      {},
      {
        insights: [
          { type: 'biggestChange' },
          { type: 'streak' },
          { type: 'milestoneAtRisk' },
        ],
      },
    ],
    ['list_dashboards', {}, { dashboards: [{ name: 'Fitness' }] }],
    [
      'add_entry',
      { metric: 'weight', value: 74.2 },
      { value: 74.2, summary: { currentValue: 74.2 } },
    ],
  ])('calls %s', async (name, input, expectedOutput) => {
    const { connectMcp } = await createAssistantFixture(server, ROWS);
    const client = await connectMcp({ versionNegotiation: { mode } });
    // The client checks results against the output schemas that it has listed.
    await client.listTools();

    const result = await client.callTool({ name, arguments: input });

    expect(result.structuredContent).toMatchObject(expectedOutput);
  });
});

it.each([
  [
    'read',
    true,
    [
      'get_metric',
      'list_metrics',
      'list_values',
      'list_insights',
      'list_dashboards',
    ],
  ],
  ['write', false, ['add_entry']],
] as const)(
  'lists the tools of the %s scope, with readOnlyHint %s',
  async (scope, readOnlyHint, names) => {
    const { connectMcp } = await createAssistantFixture(server, {
      scopes: [scope],
    });
    const client = await connectMcp();

    const { tools } = await client.listTools();

    expect(tools).toMatchObject(
      names.map(name => ({
        name,
        annotations: { readOnlyHint },
        inputSchema: { type: 'object' },
        outputSchema: { type: 'object' },
      })),
    );
  },
);

it("answers a tool outside the token's scopes with 403", async () => {
  const { assistant } = await createAssistantFixture(server, {
    scopes: ['write'],
  });

  const response = await assistant.post(
    '/mcp',
    { ...PING, method: 'tools/call', params: { name: 'list_metrics' } },
    ACCEPT_HEADER,
  );

  expect(response).toMatchObject({
    status: 403,
    body: { code: 'insufficient_scope' },
  });
});

describe.each([null, ''])('%j in place of an omitted field', blank => {
  it.each([
    ['list_metrics', { query: blank, dashboardId: blank, offset: blank }],
    ['list_values', { metric: 'weight', startDate: blank, endDate: blank }],
    ['add_entry', { metric: 'weight', value: 74.2, recordedAt: blank }],
    ['add_entry', { metric: 'weight', value: 74.2, idempotencyKey: blank }],
  ])('is accepted by %s with %j', async (name, input) => {
    const { connectMcp } = await createAssistantFixture(server);
    const client = await connectMcp();

    const result = await client.callTool({ name, arguments: input });

    expect(result).not.toHaveProperty('isError');
  });
});

it.each([
  [{ metric: 'Gewicht', value: 74.2 }, '"name":"Weight"'],
  [
    { metric: 'weight', value: 74.2, recordedAt: 'yesterday' },
    'Expected a date (2026-03-20)',
  ],
])('tells how to correct add_entry with %j', async (input, hint) => {
  const { connectMcp } = await createAssistantFixture(server);
  const client = await connectMcp();

  const result = await client.callTool({ name: 'add_entry', arguments: input });

  expect(result).toMatchObject({
    isError: true,
    content: [{ text: expect.stringContaining(hint) }],
  });
});

it('keeps the text of a database error from the assistant', async () => {
  await sql`alter table entries add check (value <> 13)`.execute(
    server.database,
  );
  const { connectMcp } = await createAssistantFixture(server);
  const client = await connectMcp();

  const result = await client.callTool({
    name: 'add_entry',
    arguments: { metric: 'weight', value: 13 },
  });

  expect(result.content).toEqual([
    { type: 'text', text: 'Internal server error. Retry later.' },
  ]);
});

it.each([
  ['https://other.example', 403],
  ['null', 403],
  ['http://127.0.0.1', 200],
])('answers the Origin %s with %i', async (origin, status) => {
  const { assistant } = await createAssistantFixture(server);

  const response = await assistant.post('/mcp', PING, {
    ...ACCEPT_HEADER,
    origin,
  });

  expect(response.status).toBe(status);
});

it('refuses a batch', async () => {
  const { assistant } = await createAssistantFixture(server);

  expect((await assistant.post('/mcp', [PING], ACCEPT_HEADER)).status).toBe(
    400,
  );
});

it('offers no event stream', async () => {
  const { assistant } = await createAssistantFixture(server);

  expect((await assistant.get('/mcp')).status).toBe(405);
});
