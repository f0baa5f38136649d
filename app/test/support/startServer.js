const { fork } = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('@naranhi/dev/screenTestServer'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.screenTestServer = server;
  process.env.SCREEN_TEST_API_URL = await new Promise((resolve, reject) => {
    server
      .once('message', resolve)
      .once('exit', () => reject(new Error('The server did not start')));
  });
};
