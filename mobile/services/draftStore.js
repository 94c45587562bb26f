import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'guzhi.draft.';
const FORMAT_VERSION = 1;

const changeListeners = new Set();

/** Calls `listener` after each write or deletion of a draft. Returns the unsubscribe function. */
export const subscribeToDrafts = (listener) => {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
};

const notifyListeners = () => changeListeners.forEach((listener) => listener());

const buildStorageKey = (userId, kind) => `${KEY_PREFIX}${userId}.${kind}`;

const parseDraft = (json) => {
  const draft = JSON.parse(json);
  return draft?.version === FORMAT_VERSION ? draft : null;
};

export const readDraft = async (userId, kind) =>
  parseDraft(await AsyncStorage.getItem(buildStorageKey(userId, kind)));

export const writeDraft = async (userId, kind, { payload, idempotencyKey }) => {
  await AsyncStorage.setItem(
    buildStorageKey(userId, kind),
    JSON.stringify({
      version: FORMAT_VERSION,
      kind,
      payload,
      idempotencyKey,
      savedAt: new Date().toISOString(),
    }),
  );
  notifyListeners();
};

export const deleteDraft = async (userId, kind) => {
  await AsyncStorage.removeItem(buildStorageKey(userId, kind));
  notifyListeners();
};

const listStorageKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const deleteUserDrafts = async (userId) => {
  const keys = await listStorageKeys(buildStorageKey(userId, ''));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
};

const readPayloads = async (keyPrefix) => {
  const entries = await AsyncStorage.multiGet(await listStorageKeys(keyPrefix));
  return entries.map(([, json]) => parseDraft(json)?.payload).filter(Boolean);
};

/** Returns the payload of each draft of `userId` whose kind starts with `kindPrefix`. */
export const readUserDraftValues = (userId, kindPrefix) =>
  readPayloads(buildStorageKey(userId, kindPrefix));

/** Returns the payload of every draft on the device, whichever account owns it. */
export const readAllDraftValues = () => readPayloads(KEY_PREFIX);
