import { buildToken } from '../../../test/fixtures/assistantBuilders';
import { NOW } from '../../../test/builders';
import { createTestFormatter } from '../../../test/createTestFormatter';
import { describeToken } from '../describeToken';

const now = new Date(NOW);
const formatter = createTestFormatter();

it.each([
  [{ lastUsedAt: null }, { lastUse: 'Not used yet' }],
  [{ lastUsedAt: '2027-01-09T09:37:00.000Z' }, { lastUse: 'Used 4 min ago' }],
  [{ scopes: ['read'] }, { access: 'Only reads' }],
  [{ scopes: ['write'] }, { access: 'Only adds values' }],
  [{ scopes: ['read', 'write'] }, { access: 'Reads and adds values' }],
  [{ expiresAt: null }, { state: 'active', expiry: 'Works until revoked' }],
  [
    { expiresAt: '2027-03-01T12:00:00.000Z' },
    { state: 'active', expiry: 'Expires Mar 1' },
  ],
  [{ expiresAt: NOW }, { state: 'expired', expiry: 'Expired Jan 9' }],
])('describes %j as %j', (overrides, expectedDescription) => {
  const description = describeToken(
    buildToken(overrides),
    { now, hasSubscription: true },
    formatter,
  );

  expect(description).toMatchObject(expectedDescription);
});

it('is paused without a subscription', () => {
  const { state } = describeToken(
    buildToken(),
    { now, hasSubscription: false },
    formatter,
  );

  expect(state).toBe('paused');
});
