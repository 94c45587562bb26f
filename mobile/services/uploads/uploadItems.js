import { isClientError } from '../ApiError';

/*
 * An item is `{id, status, file, media, percent, error}`. `file` describes its copy on the device,
 * and `media` is the server's record. `status` goes queued → uploading → processing → uploaded →
 * attached, or to failed. A retried or expired item is queued again.
 */

export const createFileItem = (file, media = null) => ({
  id: file.fileName,
  status: media ? 'uploaded' : 'queued',
  file,
  media,
});

export const createAttachedItem = (media) => ({
  id: media.id,
  status: 'attached',
  file: null,
  media,
});

export const isSending = ({ status }) => status === 'uploading' || status === 'processing';

export const isPending = (item) => item.status === 'queued' || isSending(item);

export const isRetryable = ({ status, error }) =>
  status === 'failed' && (!isClientError(error) || error.code === 'rate_limited');

export const isVideoItem = ({ file, media }) => (file ?? media).type === 'video';

export const serializeItems = (items) => items.map(({ file, media }) => ({ file, media }));

/** Drops an item that has no file and that the content has lost since the draft was saved. */
export const restoreItems = (draftItems, attachedMedia) =>
  draftItems.flatMap(({ file, media }) => {
    const currentMedia = attachedMedia.find(({ id }) => id === media?.id);
    if (currentMedia) return [createAttachedItem(currentMedia)];
    return file ? [createFileItem(file, media)] : [];
  });

/** The reducer of one item. An action that does not apply to the item's status changes nothing. */
export const reduceItem = (item, action) => {
  switch (action.type) {
    case 'start':
      return { ...item, status: 'uploading', percent: 0 };
    case 'progress': {
      const percent = Math.floor(action.fraction * 100);
      if (item.status !== 'uploading' || percent === item.percent) return item;
      return { ...item, status: percent < 100 ? 'uploading' : 'processing', percent };
    }
    case 'succeed':
      return { ...item, status: 'uploaded', media: action.media };
    case 'fail':
      return { ...item, status: 'failed', error: action.error };
    case 'retry':
      return isRetryable(item) ? createFileItem(item.file) : item;
    case 'expire':
      return item.status === 'uploaded' ? createFileItem(item.file) : item;
    case 'attach':
      return action.mediaIds.includes(item.media?.id) ? { ...item, status: 'attached' } : item;
    default:
      throw new Error(`unknown action type ${action.type}`);
  }
};
