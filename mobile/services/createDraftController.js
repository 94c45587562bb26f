import { createIdempotently } from './createIdempotently';
import { deleteDraft, readDraft, writeDraft } from './draftStore';

const SAVE_DELAY_MS = 500;

/**
 * Holds one draft in memory and writes it to the device at most every SAVE_DELAY_MS. A null `kind`
 * stores nothing. A storage failure goes to `onStorageError`, so that it never blocks publishing.
 */
export const createDraftController = ({
  userId,
  kind,
  isWritable = () => true,
  onStorageError,
}) => {
  let payload = null;
  let idempotencyKey = null;
  let saveTimer = null;

  const write = async () => {
    clearTimeout(saveTimer);
    saveTimer = null;
    if (!kind || !isWritable()) return;
    try {
      if (payload) await writeDraft(userId, kind, { payload, idempotencyKey });
      else await deleteDraft(userId, kind);
    } catch (error) {
      onStorageError(error);
    }
  };

  const load = async () => {
    const draft = kind ? await readDraft(userId, kind).catch(onStorageError) : null;
    payload = draft?.payload ?? null;
    idempotencyKey = draft?.idempotencyKey ?? null;
    return payload;
  };

  const save = (values) => {
    payload = values;
    saveTimer ??= setTimeout(write, SAVE_DELAY_MS);
  };

  const flush = () => {
    if (saveTimer !== null) write();
  };

  const clear = () => {
    payload = null;
    idempotencyKey = null;
    return write();
  };

  const savePendingKey = (key) => {
    idempotencyKey = key;
    return write();
  };

  const submit = async (requests) => {
    const resource = await createIdempotently({
      ...requests,
      pendingKey: idempotencyKey,
      savePendingKey,
    });
    await clear();
    return resource;
  };

  return { load, save, flush, clear, submit };
};
