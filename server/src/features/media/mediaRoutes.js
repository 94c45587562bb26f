import { idParamsSchema } from '@guzhi/contract/common';
import { mediaSchema } from '@guzhi/contract/media';
import * as z from 'zod';

import { copyImage, uploadMedia } from './mediaService.js';
import { serveMediaFile } from './serveMediaFile.js';

const UPLOAD_BODY_SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export const mediaRoutes = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload an image or a video',
    // The avatar is uploaded during onboarding.
    access: 'session',
    openapi: {
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: UPLOAD_BODY_SCHEMA } },
      },
    },
    status: 201,
    response: mediaSchema,
    handle: (context, { c, viewer }) => uploadMedia(context, viewer, c.env.incoming),
  },
  {
    method: 'post',
    path: '/media/:id/copy',
    summary: "Copy one of the viewer's images, to attach it to other content",
    params: idParamsSchema,
    status: 201,
    response: mediaSchema,
    handle: (context, { viewer, params }) => copyImage(context, viewer, params.id),
  },
  {
    method: 'get',
    path: '/media/:key',
    summary: 'Download a media file, or one byte range of it',
    access: 'public',
    params: z.object({ key: z.string() }),
    contentTypes: ['image/*', 'video/*'],
    handle: (context, { c, params }) => serveMediaFile(context, c, params.key),
  },
];
