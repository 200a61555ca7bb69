import { generatedApi } from './generated/endpoints';

/** @param {import('./authSession').AuthTokens} tokens */
export function startSession(tokens) {
  return (dispatch, getState, { authSession }) => authSession.save(tokens);
}

/** Signs out at once, also offline, and asks the server to revoke the session. */
export function signOut() {
  return (dispatch, getState, { authSession }) => {
    const tokens = authSession.getTokens();
    // A 401 can have ended the session already, as it does after the account's deletion.
    if (!tokens) {
      return Promise.resolve();
    }
    const refreshTokenRequest = { refreshToken: tokens.refreshToken };
    const clearing = authSession.clear();
    dispatch(generatedApi.endpoints.logOut.initiate({ refreshTokenRequest }, { track: false }));
    return clearing;
  };
}
