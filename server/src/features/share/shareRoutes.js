import { CONTENT_TYPES } from '@guzhi/contract/common';
import * as z from 'zod';

import { buildAndroidAssociation, buildAppleAssociation } from './associationFiles.js';
import { showSharePage } from './sharePage.js';

export const shareRoutes = [
  {
    method: 'get',
    path: '/share/:type/:id',
    summary: 'Show the public page of a post, a place, an event or an article',
    access: 'public',
    // The page validates these itself, so that a truncated link gets the 404 page and not JSON.
    params: z.object({ type: z.string().describe(CONTENT_TYPES.join(', ')), id: z.string() }),
    contentTypes: ['text/html'],
    handle: showSharePage,
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Name the iOS app that opens share links',
    access: 'public',
    contentTypes: ['application/json'],
    handle: ({ config }, { c }) => c.json(buildAppleAssociation(config)),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Name the Android app that opens share links',
    access: 'public',
    contentTypes: ['application/json'],
    handle: ({ config }, { c }) => c.json(buildAndroidAssociation(config)),
  },
];
