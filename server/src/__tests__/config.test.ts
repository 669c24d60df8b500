import { loadConfig } from '../config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/rangeline',
  PUBLIC_URL: 'https://api.example.com',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'sign-in@example.com',
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
};

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', name => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(
    `Invalid configuration: ${name} is not set`,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'api.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['SIGN_IN_CODE_SECRET', 'short'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `Invalid configuration: ${name}: `,
  );
});

it.each([
  ['PORT', '', 4000],
  ['PUBLIC_URL', 'https://api.example.com/', 'https://api.example.com'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ['RUN_WORKERS', 'false', false],
])('reads %s="%s" as %j', (name, value, expectedValue) => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, [name]: value })[name]).toEqual(
    expectedValue,
  );
});
