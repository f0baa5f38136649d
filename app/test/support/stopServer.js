const { once } = require('node:events');

module.exports = async () => {
  globalThis.screenTestServer.disconnect();
  await once(globalThis.screenTestServer, 'exit');
};
