/** @typedef {{userId: string, accessToken: string, refreshToken: string}} AuthTokens */

/**
 * Holds the tokens in memory and in the keychain.
 * @param {import('../services/interfaces/storage').SecureStorage} secureStorage
 * @param {(userId: string | null) => void} onUserChange Called on restore, sign-in and sign-out.
 */
export function createAuthSession(secureStorage, onUserChange) {
  /** @type {AuthTokens | null} */
  let tokens = null;

  return {
    getTokens: () => tokens,

    async restore() {
      tokens = await secureStorage.readSession();
      onUserChange(tokens?.userId ?? null);
    },

    /** Starts a session, or replaces the tokens of the current one. */
    async save({ userId, accessToken, refreshToken }) {
      const isNewUser = tokens?.userId !== userId;
      tokens = { userId, accessToken, refreshToken };
      if (isNewUser) {
        onUserChange(userId);
      }
      await secureStorage.writeSession(tokens);
    },

    async clear() {
      tokens = null;
      onUserChange(null);
      await secureStorage.clearSession();
    },
  };
}

/** @typedef {ReturnType<typeof createAuthSession>} AuthSession */
