import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';
import { getUserRecordings } from './recording/getUserRecordings';
import { useCurrentUser } from './useCurrentUser';

/**
 * Returns the commands of the recorder. The object is stable, and causes no render.
 * @returns {import('./recording/userRecordings').UserRecordings}
 */
export function useRecorder() {
  return getUserRecordings(useServices(), useCurrentUser().id);
}

/**
 * Subscribes to a part of the recording, and renders only when that part changes.
 * @template Value
 * @param {(snapshot: import('../recording/snapshot').Snapshot | null) => Value} selectValue Must
 *   return a primitive or an object from the snapshot, which is null when nothing is recording.
 * @returns {Value}
 */
export function useRecording(selectValue) {
  const { subscribe, getSnapshot } = useRecorder();
  return useSyncExternalStore(subscribe, () => selectValue(getSnapshot()));
}

/** @param {keyof import('../recording/snapshot').Snapshot} field */
export function useRecordingField(field) {
  return useRecording(snapshot => snapshot?.[field]);
}
