import { randomUUID } from 'node:crypto';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const MINUTE_MS = 60_000;

let email: string;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function requestCode(typedEmail = email) {
  await server.client.post('/auth/request', { email: typedEmail });
  const [mail] = server.mailServer.listMail();
  return mail.text.match(/\d{6}/)[0];
}

function verifyCode(code: string, fields = {}) {
  return server.client.post('/auth/verify', { email, code, ...fields });
}

function sendWrongCodes(correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(wrongCode)),
  );
}

it('answers 204 for an address without an account', async () => {
  const response = await server.client.post('/auth/request', { email });

  expect(response.status).toBe(204);
});

it('mails a six-digit code to the address', async () => {
  await requestCode();

  const [mail] = server.mailServer.listMail(email);
  expect(mail.subject).toMatch(/^\d{6} is your Rangeline sign-in code$/);
});

it('exchanges the code for a working session token', async () => {
  const { body } = await verifyCode(await requestCode());

  const response = await server.createClient(body.token).get('/subscription');
  expect(response.status).toBe(200);
});

it('treats " Name@Example.com " as the account of name@example.com', async () => {
  const user = await server.createAccount({ email: 'name@example.com' });
  email = ' Name@Example.com ';

  const { body } = await verifyCode(await requestCode());

  expect(body.account).toEqual({
    userId: user.accountId,
    email: 'name@example.com',
  });
});

it('accepts a code that was pasted with a space', async () => {
  const code = await requestCode();

  const response = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(response.status).toBe(200);
});

it.each([
  ['stores the time zone of the device', 'Asia/Tokyo', 'Asia/Tokyo'],
  ['keeps the time zone if the device sends none', null, 'Europe/Berlin'],
])('%s', async (_title, timeZone, expectedTimeZone) => {
  await server.createAccount({ email, timeZone: 'Europe/Berlin' });

  await verifyCode(await requestCode(), { timeZone });

  const account = await server.database
    .selectFrom('accounts')
    .select('timeZone')
    .where('email', '=', email)
    .executeTakeFirst();
  expect(account).toEqual({ timeZone: expectedTimeZone });
});

it('stores only a hash of the code', async () => {
  await requestCode();

  const row = await server.database
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('email', '=', email)
    .executeTakeFirst();
  expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
});

it('rejects a wrong code', async () => {
  const [response] = await sendWrongCodes(await requestCode(), 1);

  expect(response).toMatchObject({
    status: 401,
    body: { code: 'invalid_code' },
  });
});

it("rejects another address's code", async () => {
  const otherCode = await requestCode('other@example.com');

  expect((await verifyCode(otherCode)).status).toBe(401);
});

it('rejects a code that a newer one has replaced', async () => {
  const firstCode = await requestCode();
  await requestCode();

  expect((await verifyCode(firstCode)).status).toBe(401);
});

it.each([
  [9, 200],
  [10, 401],
])(
  'answers a code that is %i minutes old with %i',
  async (ageMinutes, expectedStatus) => {
    const code = await requestCode();

    server.clock.advanceBy(ageMinutes * MINUTE_MS);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  },
);

it('accepts a code once among concurrent requests', async () => {
  const code = await requestCode();

  const responses = await Promise.all([
    verifyCode(code),
    verifyCode(code),
    verifyCode(code),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

it.each([
  [4, 200],
  [5, 401],
])(
  'answers the right code after %i concurrent wrong ones with %i',
  async (attemptCount, expectedStatus) => {
    const code = await requestCode();

    await sendWrongCodes(code, attemptCount);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  },
);

it('compares only five of 30 concurrent attempts', async () => {
  await sendWrongCodes(await requestCode(), 30);

  const row = await server.database
    .selectFrom('signInCodes')
    .select('attemptCount')
    .where('email', '=', email)
    .executeTakeFirst();
  expect(row).toEqual({ attemptCount: 5 });
});

it('gives a new code new attempts', async () => {
  await sendWrongCodes(await requestCode(), 5);

  expect((await verifyCode(await requestCode())).status).toBe(200);
});
