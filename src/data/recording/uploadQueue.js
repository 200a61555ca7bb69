import { toParallelArrays } from '../../recording/recordingStorage';
import { createEmitter } from '../../services/createEmitter';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const TEMPORARY_CLIENT_STATUSES = [401, 408, 429];

function isRefusal({ code, status }) {
  // A 4xx without the API's error code comes from a proxy or a captive portal, not the server.
  const isClientError = status >= 400 && status < 500 && code !== 'unknown';
  return isClientError && !TEMPORARY_CLIENT_STATUSES.includes(status);
}

/**
 * Sends one user's finished recordings in the order of their end times. A recording leaves the
 * phone only after the server has accepted it, or when the runner discards it.
 *
 * @param {object} options
 * @param {import('../../services/ServicesContext').Services} options.services
 * @param {import('../../recording/recordingStorage').RecordingStorage} options.storage
 * @param {(upload: object, fixes: object) => Promise<{data?: object, error?: object}>} options.send
 * @param {() => boolean} options.canSend
 * @param {() => void} options.onChange
 */
export function createUploadQueue({ services, storage, send, canSend, onChange }) {
  const { clock, crashReports } = services;
  // Fixes stay in memory until their upload, in case the storage is full.
  const fixesById = new Map();
  const acceptances = createEmitter();
  /** @type {import('../../recording/upload').Upload[]} */
  let uploads = [];
  let isFlushing = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelRetry = null;

  const findUpload = id => uploads.find(upload => upload.id === id);

  function setUploads(next) {
    uploads = next;
    onChange();
  }

  function insertUploads(added) {
    const getEndMs = upload => Date.parse(upload.body.endedAt);
    const unknown = added.filter(({ id }) => !findUpload(id));
    setUploads(
      [...uploads, ...unknown].sort((first, second) => getEndMs(first) - getEndMs(second)),
    );
  }

  function updateUpload(id, changes) {
    setUploads(uploads.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function persistUpload(id) {
    const upload = findUpload(id);
    return upload && storage.writeRecord(upload).catch(crashReports.recordError);
  }

  function removeStored(id) {
    fixesById.delete(id);
    return storage.removeRecording(id).catch(crashReports.recordError);
  }

  async function readAndSend(upload) {
    try {
      const fixes = fixesById.get(upload.id) ?? (await storage.readChunks(upload.id)).fixes;
      return await send(upload, toParallelArrays(fixes));
    } catch (error) {
      crashReports.recordError(error);
      return { error: { code: 'unknown' } };
    }
  }

  /** @returns {Promise<boolean>} False if the failure would also affect the later uploads. */
  async function attemptUpload(upload) {
    const { id } = upload;
    updateUpload(id, { status: 'uploading' });
    const { data, error } = await readAndSend(upload);
    if (data) {
      updateUpload(id, { status: 'uploaded', resultId: data.id, error: undefined });
      acceptances.emit({ ...upload, resultId: data.id });
      await removeStored(id);
      return true;
    }
    if (isRefusal(error)) {
      updateUpload(id, { status: 'refused', error });
      await persistUpload(id);
      return true;
    }
    updateUpload(id, { status: 'pending', error });
    return error.status === 500 || error.code === 'timeout' || error.code === 'unknown';
  }

  function scheduleRetry() {
    if (!uploads.some(upload => upload.status === 'pending')) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (canSend()) {
      cancelRetry = clock.startTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Attempts each pending upload once, including those added meanwhile. */
  async function flush() {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    cancelRetry?.();
    const attemptedIds = new Set();
    const findNext = () =>
      uploads.find(({ id, status }) => status === 'pending' && !attemptedIds.has(id));
    for (let next = findNext(); next && canSend(); next = findNext()) {
      attemptedIds.add(next.id);
      if (!(await attemptUpload(next))) {
        break;
      }
    }
    isFlushing = false;
    uploads
      .filter(({ status, isDelayed }) => status !== 'uploaded' && !isDelayed)
      .forEach(({ id }) => updateUpload(id, { isDelayed: true }));
    scheduleRetry();
  }

  return {
    /** Uploaded entries stay until the app restarts, so that a screen can follow `resultId`. */
    getUploads: () => uploads,
    /** Calls a listener with each upload that the server accepts, also in the background. */
    onAccept: acceptances.subscribe,
    flush,
    restore(storedUploads) {
      insertUploads(storedUploads.map(upload => ({ ...upload, isDelayed: true })));
      flush();
    },
    add(upload, fixes) {
      fixesById.set(upload.id, fixes);
      insertUploads([upload]);
      persistUpload(upload.id).then(flush);
    },
    retry(id) {
      if (findUpload(id)?.status === 'refused') {
        updateUpload(id, { status: 'pending', error: undefined });
        persistUpload(id);
      }
      return flush();
    },
    discard(id) {
      setUploads(uploads.filter(upload => upload.id !== id));
      return removeStored(id);
    },
  };
}
