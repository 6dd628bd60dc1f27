import { createMemoryStorage } from '../../../test/testServices';
import { createTokenStorage, type KeychainLibrary } from './tokenStorage';

function createKeychain(initialToken: null | string) {
  let password = initialToken;
  return {
    ACCESSIBLE: {} as KeychainLibrary['ACCESSIBLE'],
    getGenericPassword: jest
      .fn()
      .mockImplementation(() =>
        Promise.resolve(password !== null && { password }),
      ),
    resetGenericPassword: jest.fn(() => {
      password = null;
      return Promise.resolve(true);
    }),
    setGenericPassword: jest
      .fn()
      .mockImplementation((_username: string, token: string) => {
        password = token;
        return Promise.resolve({ service: 'service' });
      }),
  };
}

test('a token from an earlier installation is deleted on first launch', async () => {
  const tokenStorage = createTokenStorage(
    createKeychain('old-token'),
    createMemoryStorage(),
  );

  expect(await tokenStorage.readToken()).toBeNull();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('a written token is read on the next launch', async () => {
  const [keychain, storage] = [createKeychain(null), createMemoryStorage()];
  const firstLaunch = createTokenStorage(keychain, storage);
  await firstLaunch.readToken();
  await firstLaunch.writeToken('new-token');

  expect(await createTokenStorage(keychain, storage).readToken()).toBe(
    'new-token',
  );
});

test('a refused write rejects', async () => {
  const keychain = createKeychain(null);
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(
    createTokenStorage(keychain, createMemoryStorage()).writeToken('token'),
  ).rejects.toThrow('keychain');
});
