import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    setHasNetwork(state, action) {
      state.hasNetwork = action.payload;
    },
    setServerReachable(state, action) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { setHasNetwork, setServerReachable } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
