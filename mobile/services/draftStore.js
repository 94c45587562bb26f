import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'guzhi.draft.';
const FORMAT_VERSION = 1;

const buildStorageKey = (userId, kind) => `${KEY_PREFIX}${userId}.${kind}`;

const parseDraft = (json) => {
  const draft = JSON.parse(json);
  return draft?.version === FORMAT_VERSION ? draft : null;
};

export const readDraft = async (userId, kind) =>
  parseDraft(await AsyncStorage.getItem(buildStorageKey(userId, kind)));

export const writeDraft = (userId, kind, { payload, idempotencyKey }) =>
  AsyncStorage.setItem(
    buildStorageKey(userId, kind),
    JSON.stringify({
      version: FORMAT_VERSION,
      kind,
      payload,
      idempotencyKey,
      savedAt: new Date().toISOString(),
    }),
  );

export const deleteDraft = (userId, kind) => AsyncStorage.removeItem(buildStorageKey(userId, kind));

const listStorageKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const deleteUserDrafts = async (userId) => {
  const keys = await listStorageKeys(buildStorageKey(userId, ''));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
};

/** Returns the payload of every draft on the device, whichever account owns it. */
export const readAllDraftValues = async () => {
  const entries = await AsyncStorage.multiGet(await listStorageKeys(KEY_PREFIX));
  return entries.map(([, json]) => parseDraft(json)?.payload).filter(Boolean);
};
