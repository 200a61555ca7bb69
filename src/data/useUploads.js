import { useMemo, useSyncExternalStore } from 'react';
import { useRecorder } from './useRecording';

function useAllUploads() {
  const { subscribe, queue } = useRecorder();
  return useSyncExternalStore(subscribe, queue.getUploads);
}

/** @returns {import('../recording/upload').Upload[]} Those still on the phone, oldest first. */
export function useUploads() {
  const uploads = useAllUploads();
  return useMemo(() => uploads.filter(upload => upload.status !== 'uploaded'), [uploads]);
}

/** @returns {import('../recording/upload').Upload | undefined} Also after its upload. */
export function useUpload(id) {
  return useAllUploads().find(upload => upload.id === id);
}

/** @returns {import('../recording/upload').Upload | undefined} Also after its upload. */
export function useLatestUpload() {
  return useAllUploads().at(-1);
}

/** @returns {{retry: (id: string) => Promise<void>, discard: (id: string) => Promise<void>}} */
export function useUploadQueue() {
  return useRecorder().queue;
}
