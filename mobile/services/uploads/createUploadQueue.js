import { ApiError } from '../ApiError';
import { uploadMedia } from '../mediaApi';
import { createFileItem, isPending, isSending, reduceItem } from './uploadItems';

const MAX_CONCURRENT_UPLOADS = 2;

/** Holds one form's items, and uploads the queued ones between `start` and `stop`. */
export const createUploadQueue = ({ transport, draftFiles, crashReporter }, initialItems) => {
  let items = initialItems;
  let isRunning = false;
  let pendingCopy = null;
  const listeners = new Set();
  const abortControllers = new Map();

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const setItems = (nextItems) => {
    items = nextItems;
    listeners.forEach((listener) => listener());
    startNextUpload();
  };

  /** Without `itemId`, every item receives the action. */
  const dispatch = (action, itemId) => {
    const nextItems = items.map((item) =>
      !itemId || item.id === itemId ? reduceItem(item, action) : item,
    );
    if (nextItems.some((item, index) => item !== items[index])) setItems(nextItems);
  };

  const uploadItem = async ({ id, file }) => {
    const abortController = new AbortController();
    abortControllers.set(id, abortController);
    dispatch({ type: 'start' }, id);
    try {
      const uri = draftFiles.getFileUri(file.fileName);
      const media = await uploadMedia(await transport.createFilePart({ ...file, uri }), {
        signal: abortController.signal,
        onProgress: (fraction) => dispatch({ type: 'progress', fraction }, id),
      });
      dispatch({ type: 'succeed', media }, id);
    } catch (error) {
      dispatch({ type: 'fail', error }, id);
    }
  };

  const startNextUpload = () => {
    const nextItem = items.find((item) => item.status === 'queued');
    const hasCapacity = items.filter(isSending).length < MAX_CONCURRENT_UPLOADS;
    if (isRunning && nextItem && hasCapacity) uploadItem(nextItem);
  };

  const deleteCopy = ({ file }) => {
    if (file) draftFiles.deleteFile(file.fileName).catch(crashReporter.recordError);
  };

  const replaceItems = (nextItems) => {
    for (const item of items.filter((candidate) => !nextItems.includes(candidate))) {
      abortControllers.get(item.id)?.abort();
      deleteCopy(item);
    }
    setItems(nextItems);
  };

  // The picker's file is in a cache that the system may clear.
  const copyFiles = async (pickedFiles, shouldReplace) => {
    for (const pickedFile of await pickedFiles) {
      const { type, name, mimeType } = pickedFile;
      const fileName = await draftFiles.copyFile(pickedFile);
      const item = createFileItem({ fileName, type, name, mimeType });
      replaceItems(shouldReplace ? [item] : [...items, item]);
    }
  };

  /** `pickedFiles` may be a promise, because the picker converts images after it has closed. */
  const addFiles = (pickedFiles, { shouldReplace = false } = {}) => {
    pendingCopy = copyFiles(pickedFiles, shouldReplace).finally(() => {
      pendingCopy = null;
    });
    return pendingCopy;
  };

  const waitForChange = () =>
    new Promise((resolve) => {
      const unsubscribe = subscribe(() => {
        unsubscribe();
        resolve();
      });
    });

  const waitForMediaIds = async () => {
    // A picked file becomes an item only once it is copied.
    if (pendingCopy) await pendingCopy;
    const submittedIds = items.map((item) => item.id);
    while (items.some(isPending)) {
      if (isRunning) await waitForChange();
      // A user who cancels a slow video does not expect the post to be published without it.
      const isItemRemoved = submittedIds.some((id) => !items.some((item) => item.id === id));
      if (isItemRemoved || !isRunning) throw new ApiError({ code: 'cancelled' });
    }
    const failedItem = items.find((item) => item.status === 'failed');
    if (failedItem) throw failedItem.error;
    return items.map((item) => item.media.id);
  };

  const sendMediaIds = async (send) => {
    const mediaIds = await waitForMediaIds();
    const result = await send(mediaIds);
    dispatch({ type: 'attach', mediaIds });
    items.filter((item) => item.status === 'attached').forEach(deleteCopy);
    return result;
  };

  const submit = async (send) => {
    dispatch({ type: 'retry' });
    try {
      return await sendMediaIds(send);
    } catch (error) {
      if (error.code !== 'media_not_found') throw error;
      dispatch({ type: 'expire' });
      return sendMediaIds(send);
    }
  };

  return {
    subscribe,
    getItems: () => items,
    addFiles,
    replaceItems,
    removeItem: (itemId) => replaceItems(items.filter((item) => item.id !== itemId)),
    retry: (itemId) => dispatch({ type: 'retry' }, itemId),
    submit,
    start: () => {
      isRunning = true;
      startNextUpload();
    },
    stop: () => {
      isRunning = false;
      abortControllers.forEach((abortController) => abortController.abort());
    },
  };
};
