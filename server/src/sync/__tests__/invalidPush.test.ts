import {
  buildEntry,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/server/testServer';

let user: TestUser;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  user = await server.createSubscriber();
});

function pushText(body: string) {
  return user.sendRequest('/sync/push', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

it.each([
  ['entries', 'note', 'a\0b'],
  ['entries', 'recordedAt', '0000-01-01T00:00:00Z'],
  ['entries', 'recordedAt', '2026-02-30T00:00:00Z'],
  ['entries', 'recordedAt', '1900-01-01T00:00:00+14:00'],
  ['entries', 'updatedAt', '9998-12-31T23:59:59-11:00'],
  ['entries', 'value', '74'],
  ['entries', 'value', null],
  ['entries', 'value', 1e15],
  ['entries', 'id', 'not-a-uuid'],
  ['metrics', 'name', ' '],
  ['metrics', 'sortIndex', 2 ** 31],
  ['milestones', 'startDate', '0000-01-01'],
])(
  'rejects a row of %s whose %s is %j, naming the field',
  async (table, field, value) => {
    const validRows = {
      entries: buildEntry(),
      metrics: buildMetric(),
      milestones: buildMilestone(),
    };
    const row = { ...validRows[table], [field]: value };

    const { body } = await user.post('/sync/push', { [table]: [row] });

    expect(body.rejectedRows).toEqual([
      {
        id: row.id,
        code: 'invalid_row',
        message: expect.stringContaining(`${field}: `),
      },
    ]);
  },
);

it('rejects a row that is not an object', async () => {
  const { body } = await user.post('/sync/push', { entries: [null] });

  expect(body.rejectedRows).toMatchObject([{ id: null, code: 'invalid_row' }]);
});

it('stores the valid rows beside an invalid one', async () => {
  const validEntry = buildEntry();

  await user.post('/sync/push', {
    entries: [buildEntry({ note: '\0' }), validEntry],
  });

  expect((await user.get('/sync/pull')).body.entries).toEqual([validEntry]);
});

it('stores half an emoji as the replacement character', async () => {
  await user.post('/sync/push', {
    entries: [buildEntry({ note: 'run \ud83d' })],
  });

  expect((await user.get('/sync/pull')).body.entries).toMatchObject([
    { note: 'run \ufffd' },
  ]);
});

describe('the same id twice, in different letter case', () => {
  const id = 'abcdef00-0000-4000-8000-000000000001';
  const entries = [
    buildEntry({ id, value: 2, updatedAt: '2026-06-02T00:00:00.000Z' }),
    buildEntry({
      id: id.toUpperCase(),
      value: 1,
      updatedAt: '2026-06-01T00:00:00.000Z',
    }),
  ];

  it('is reported', async () => {
    const { body } = await user.post('/sync/push', { entries });

    expect(body.rejectedRows).toMatchObject([{ id, code: 'duplicate_id' }]);
  });

  it('stores the winning version', async () => {
    await user.post('/sync/push', { entries });

    expect((await user.get('/sync/pull')).body.entries).toMatchObject([
      { value: 2 },
    ]);
  });
});

it.each([
  '{"entries": [',
  '',
  'null',
  '[]',
  '{"entries": {}}',
  '{"reminders": []}',
])('answers the body %j with 400', async body => {
  expect(await pushText(body)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

it('refuses 1,001 rows across tables', async () => {
  const entries = Array.from({ length: 1000 }, () => buildEntry());

  const response = await user.post('/sync/push', {
    metrics: [buildMetric()],
    entries,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: 'body: A push must not exceed 1000 rows' },
  });
});

it('refuses a body over 4 MB', async () => {
  const response = await pushText(`{}${' '.repeat(4 * 1024 * 1024)}`);

  expect(response).toMatchObject({
    status: 413,
    body: { code: 'body_too_large' },
  });
});

it('accepts 1,000 entries with the longest notes', async () => {
  const entries = Array.from({ length: 1000 }, () =>
    buildEntry({ note: '語'.repeat(500) }),
  );

  expect(
    (await user.post('/sync/push', { entries })).body.rejectedRows,
  ).toEqual([]);
});
