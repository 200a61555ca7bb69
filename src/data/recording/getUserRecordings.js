import { createSelector } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { createUnits } from '../../format/units';
import { selectUserId } from '../authSlice';
import { generatedApi } from '../generated/endpoints';
import { selectPreferences } from '../preferencesSlice';
import { getAppStore } from '../store';
import { sendUpload } from './sendUpload';
import { createUserRecordings } from './userRecordings';

const selectProfileQuery = generatedApi.endpoints.getMe.select();
const selectUnits = createSelector([user => user?.units ?? 'metric'], system =>
  createUnits(system),
);
const recordingsByServices = new WeakMap();

function selectSettings(state) {
  const user = selectProfileQuery(state).data;
  return {
    ...selectPreferences(state),
    units: selectUnits(user),
    isVoiceEnabled: user?.settings.hasVoiceCues ?? true,
  };
}

function connectUserRecordings(services, store, userId) {
  const isSignedIn = () => selectUserId(store.getState()) === userId;
  const canSend = () => isSignedIn() && store.getState().connectivity.hasNetwork;
  let settings = selectSettings(store.getState());
  let couldSend = canSend();

  const recordings = createUserRecordings({
    services,
    userId,
    canSend,
    getSettings: () => settings,
    send: (upload, fixes) => store.dispatch(sendUpload(userId, upload, fixes)),
  });

  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      recordings.handleForeground();
    }
  });

  // A sign-out by the server does not end the run, whose runner may not be looking at the phone.
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (isSignedIn()) {
      settings = selectSettings(state);
    } else if (selectUserId(state) !== null) {
      unsubscribe();
      appStateSubscription.remove();
      recordingsByServices.get(services).delete(userId);
      recordings.suspend();
    }
    const hasReconnected = canSend() && !couldSend;
    couldSend = canSend();
    if (hasReconnected) {
      // A sign-in resets the query cache in its next action, which would abort the request.
      Promise.resolve().then(recordings.queue.flush);
    }
  });
  return recordings;
}

/**
 * Returns the recordings of a user who is signed in. They outlive the screens, and last until
 * another user signs in.
 *
 * @param {import('../../services/ServicesContext').Services} services
 * @param {string} userId
 * @returns {import('./userRecordings').UserRecordings}
 */
export function getUserRecordings(services, userId) {
  if (!recordingsByServices.has(services)) {
    recordingsByServices.set(services, new Map());
  }
  const recordingsByUser = recordingsByServices.get(services);
  if (!recordingsByUser.has(userId)) {
    recordingsByUser.set(
      userId,
      connectUserRecordings(services, getAppStore(services).store, userId),
    );
  }
  return recordingsByUser.get(userId);
}
