import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import Preview from './Preview.js';
import { restoreDraftFiles } from './standIns/draftFiles.js';

restoreDraftFiles().then(() => registerRootComponent(Preview));
