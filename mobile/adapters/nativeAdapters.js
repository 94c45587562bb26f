import config from '../config';
import { appleSignIn } from './appleSignIn';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import DateTimePicker from './dateTimePicker/DateTimePicker';
import { draftFiles } from './draftFiles';
import { createGoogleSignIn } from './googleSignIn';
import { location } from './location';
import { createMapView } from './map/createMapView';
import { mediaPicker } from './mediaPicker';
import { createNetwork } from './network';
import { createPushGateway } from './pushGateway';
import { screenReader } from './screenReader';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';
import { createTransport } from './transport';

export const nativeAdapters = {
  transport: createTransport(config),
  tokenStore,
  network: createNetwork(config),
  crashReporter: createCrashReporter(config),
  appleSignIn,
  googleSignIn: createGoogleSignIn(config),
  location,
  mediaPicker,
  draftFiles,
  shareSheet,
  calendar,
  screenReader,
  createPushGateway,
  MapView: createMapView(config),
  DateTimePicker,
};
