/** Holds the session token for the HTTP and WebSocket clients. */
export function createCredentials(tokenStorage) {
  let token = null;
  let needsRead = false;
  let handleRejection = async () => {};

  /** Rejects while the keychain is unreadable; the next call reads it again. */
  async function readToken() {
    if (needsRead) {
      const storedToken = await tokenStorage.getToken();
      // A sign-in or sign-out during the read has the newer value.
      if (needsRead) token = storedToken ?? null;
      needsRead = false;
    }
    return token;
  }

  return {
    readToken,
    getToken: () => token,

    loadToken() {
      needsRead = true;
      return readToken();
    },

    async saveToken(newToken) {
      await tokenStorage.setToken(newToken);
      token = newToken;
      needsRead = false;
    },

    async deleteToken() {
      token = null;
      needsRead = false;
      await tokenStorage.deleteToken();
    },

    setRejectionHandler(handler) {
      handleRejection = handler;
    },

    reportRejection: (rejectedToken, code) => handleRejection(rejectedToken, code),
  };
}
