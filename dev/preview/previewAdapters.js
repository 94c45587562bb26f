import { createFakePushGateway } from '../fakePushGateway.js';
import DateTimePicker from './standIns/DateTimePicker.js';
import { draftFiles } from './standIns/draftFiles.js';
import { location } from './standIns/location.js';
import MapView from './standIns/MapView.js';
import { mediaPicker } from './standIns/mediaPicker.js';
import { network } from './standIns/network.js';
import { screenReader } from './standIns/screenReader.js';
import { shareSheet } from './standIns/shareSheet.js';
import { showSystemBanner } from './standIns/showSystemBanner.js';
import { tokenStore } from './standIns/tokenStore.js';
import { transport } from './standIns/transport.js';

const unavailableSignIn = { isAvailable: async () => false };

export const previewAdapters = {
  transport,
  tokenStore,
  network,
  crashReporter: { setUserId: () => {}, recordError: console.error },
  appleSignIn: unavailableSignIn,
  googleSignIn: unavailableSignIn,
  location,
  mediaPicker,
  draftFiles,
  screenReader,
  shareSheet,
  calendar: {
    addEvent: async ({ title, startAt }) =>
      showSystemBanner({ title: `Add to calendar: ${title}`, body: startAt }),
  },
  createPushGateway: (options) => createFakePushGateway({ ...options, display: showSystemBanner }),
  MapView,
  DateTimePicker,
};
