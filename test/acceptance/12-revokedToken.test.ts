import { buildEntry, METRIC_ID } from '../builders';
import { createAssistantFixture } from '../server/assistantFixture';
import { startTestServer, type TestServer } from '../server/testServer';

const ROWS = { entries: [buildEntry({ value: 74.2 })] };
const VALUES = [{ date: '2027-01-09', value: 74.2 }];

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('acceptance 12: a revoked token that reads values over REST gets 401', async () => {
  const { user, assistant, tokenId } = await createAssistantFixture(
    server,
    ROWS,
  );
  const readValues = () =>
    assistant.get(`/assistant/metrics/${METRIC_ID}/values`);
  expect((await readValues()).body.values).toEqual(VALUES);

  await user.delete(`/tokens/${tokenId}`);

  expect((await readValues()).status).toBe(401);
});

it('acceptance 12: a revoked token that reads values over MCP gets 401', async () => {
  const { user, connectMcp, tokenId } = await createAssistantFixture(
    server,
    ROWS,
  );
  const client = await connectMcp();
  const readValues = () =>
    client.callTool({ name: 'list_values', arguments: { metric: METRIC_ID } });
  expect((await readValues()).structuredContent).toMatchObject({
    values: VALUES,
  });

  await user.delete(`/tokens/${tokenId}`);

  await expect(readValues()).rejects.toMatchObject({ status: 401 });
});
