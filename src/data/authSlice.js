import { createSlice } from '@reduxjs/toolkit';

/** Who is signed in. The tokens stay in the auth session, outside the store. */
export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRestored: false, userId: null },
  reducers: {
    setUserId: (state, action) => ({ isRestored: true, userId: action.payload }),
  },
  selectors: {
    selectIsAuthRestored: state => state.isRestored,
    selectUserId: state => state.userId,
  },
});

export const { setUserId } = authSlice.actions;
export const { selectIsAuthRestored, selectUserId } = authSlice.selectors;
