import { generatedApi } from './generated/endpoints';

/** @param {import('./authSession').AuthTokens} tokens */
export function startSession(tokens) {
  return (dispatch, getState, { authSession }) => authSession.save(tokens);
}

/** Signs out at once, also offline, and asks the server to revoke the session. */
export function signOut() {
  return (dispatch, getState, { authSession }) => {
    const refreshTokenRequest = { refreshToken: authSession.getTokens().refreshToken };
    const clearing = authSession.clear();
    dispatch(generatedApi.endpoints.logOut.initiate({ refreshTokenRequest }, { track: false }));
    return clearing;
  };
}
