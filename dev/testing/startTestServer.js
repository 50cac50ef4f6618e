const { startServer } = require('../server/startServer');

/** Jest's globalSetup. Tests read the server's address from `process.env.TEST_API_URL`. */
module.exports = async function startTestServer() {
  globalThis.testServer ??= await startServer({ withWorker: true });
  process.env.TEST_API_URL = globalThis.testServer.apiUrl;
};
