import { buildToken } from '../../../test/fixtures/assistantBuilders';
import { createTokenFixture } from '../../../test/fixtures/createTokenFixture';
import { createServices } from '../../services/createServices';

it('keeps the plain token out of the store', async () => {
  const { platform } = await createTokenFixture();
  const { assistantTokens } = createServices(platform);

  await assistantTokens.createToken({
    name: 'Laptop',
    scopes: ['read'],
    expiresAt: null,
  });

  const { tokens } = assistantTokens.store.getState();
  expect(tokens).toMatchObject([{ name: 'Laptop' }]);
  expect(JSON.stringify(tokens)).not.toContain('rla_secret');
});

it('forgets the tokens at sign-out', async () => {
  const { platform } = await createTokenFixture([buildToken()]);
  const { assistantTokens, signIn } = createServices(platform);
  await assistantTokens.refreshTokens();

  await signIn.signOut();

  expect(assistantTokens.store.getState().tokens).toBeNull();
});

it('discards a list that was requested before a revocation', async () => {
  const token = buildToken();
  const { platform } = await createTokenFixture([token]);
  const { assistantTokens, api } = createServices(platform);
  let resolveList;
  jest
    .spyOn(api, 'requestJson')
    .mockReturnValue(new Promise(resolve => (resolveList = resolve)));
  const refresh = assistantTokens.refreshTokens();
  await assistantTokens.revokeToken(token.id);

  resolveList({ tokens: [token] });
  await refresh;

  expect(assistantTokens.store.getState().tokens).toEqual([]);
});
