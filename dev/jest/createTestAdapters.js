import { Pressable, View } from 'react-native';

import { createFakePushGateway } from '../fakePushGateway';
import TestMapView from './TestMapView';

const createTokenStore = () => {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};

const createNetwork = () => {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (value) => {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
};

// A copy keeps its source's URI, so that an upload from a draft reads the real file.
const createDraftFiles = () => {
  const urisByFileName = new Map();
  let copyCount = 0;
  return {
    copyFile: async ({ name, uri }) => {
      copyCount += 1;
      const fileName = `${copyCount}-${name}`;
      urisByFileName.set(fileName, uri);
      return fileName;
    },
    getFileUri: (fileName) => urisByFileName.get(fileName),
    deleteFile: async (fileName) => {
      urisByFileName.delete(fileName);
    },
    listFileNames: async () => [...urisByFileName.keys()],
  };
};

/** `displayPush` receives the `{title, body, onClick}` of each notification that is shown. */
export const createPushAdapters = (initialPermissionStatus) => {
  const displayPush = jest.fn();
  return {
    displayPush,
    createPushGateway: jest.fn((options) =>
      createFakePushGateway({ ...options, display: displayPush, initialPermissionStatus }),
    ),
  };
};

const createSignInProvider = () => ({
  isAvailable: jest.fn(async () => false),
  signIn: jest.fn(async () => null),
});

const AppleButton = (props) => <Pressable role="button" aria-label="Apple" {...props} />;

/** Tests fire `confirm` or `cancel` on test id `date-time-picker`. */
const DateTimePicker = (props) => <View testID="date-time-picker" {...props} />;

/** In-memory adapters for `App`. By default every permission is denied and every picker cancelled. */
export const createTestAdapters = (overrides) => ({
  tokenStore: createTokenStore(),
  network: createNetwork(),
  crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
  appleSignIn: { ...createSignInProvider(), Button: AppleButton },
  googleSignIn: createSignInProvider(),
  location: { getCurrentPosition: jest.fn(async () => ({ status: 'denied' })) },
  mediaPicker: { pickImages: jest.fn(async () => []), pickVideo: jest.fn(async () => null) },
  draftFiles: createDraftFiles(),
  shareSheet: { shareLink: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
  calendar: { addEvent: jest.fn(async () => {}) },
  screenReader: { announceText: jest.fn(), moveFocus: jest.fn() },
  ...createPushAdapters(),
  MapView: TestMapView,
  DateTimePicker,
  ...overrides,
});
