// Loaded into the preview process. `*.test` leads to the test's server, and no other name resolves.
const tls = require('node:tls');

const { connect } = tls;
tls.connect = (options, ...rest) => {
  if (!/\.test$|^localhost$/.test(options.host)) throw new Error(`ENOTFOUND ${options.host}`);
  const port = Number(options.port) === 443 ? Number(process.env.TEST_SERVER_PORT) : options.port;
  return connect({ ...options, host: '127.0.0.1', servername: options.host, port }, ...rest);
};
