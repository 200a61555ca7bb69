import { createSlice } from '@reduxjs/toolkit';
import { selectUserId } from './authSlice';

const DEFAULT_PREFERENCES = {
  isAutoPauseEnabled: false,
  isVibrationEnabled: true,
  isHealthSyncEnabled: false,
  healthSyncCheckpoint: {},
  trainingReminderHour: 8,
};

/** Settings that belong to this phone, by user id. Only changed values are stored. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    storePreferences(state, { payload: { userId, changes } }) {
      state[userId] = { ...state[userId], ...changes };
    },
    deletePreferences(state, { payload: userId }) {
      delete state[userId];
    },
  },
});

export const { deletePreferences } = preferencesSlice.actions;

/** @returns {typeof DEFAULT_PREFERENCES} A new object; compare it with `shallowEqual`. */
export function selectPreferences(state) {
  return { ...DEFAULT_PREFERENCES, ...state.preferences[selectUserId(state)] };
}

/** @param {Partial<typeof DEFAULT_PREFERENCES>} changes */
export function updatePreferences(changes) {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    dispatch(preferencesSlice.actions.storePreferences({ userId, changes }));
  };
}
