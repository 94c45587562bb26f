import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => tokenStore.setToken('session-token'));

test('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('session-token');
});

test('returns null after clearToken', async () => {
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});
