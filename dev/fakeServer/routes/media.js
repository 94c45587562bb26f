import { mediaSchema } from '@guzhi/contract/media';

import { buildImage, buildVideo } from '../mediaFactories.js';
import { createId, findRecord } from '../records.js';

const saveMedia = (records, media) => {
  records.media.push(media);
  return media;
};

export default [
  {
    method: 'POST',
    path: '/media',
    status: 201,
    response: mediaSchema,
    handle: ({ body, records }) => {
      const [file] = body.getAll('file');
      return saveMedia(records, file.type.startsWith('video/') ? buildVideo() : buildImage());
    },
  },
  {
    method: 'POST',
    path: '/media/:id/copy',
    status: 201,
    response: mediaSchema,
    handle: ({ params, records }) =>
      saveMedia(records, { ...findRecord(records.media, params.id), id: createId() }),
  },
];
