/** Jest's globalTeardown. */
module.exports = async function stopTestServer() {
  await globalThis.testServer?.stop();
  delete globalThis.testServer;
};
