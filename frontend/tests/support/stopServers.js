const { once } = require('node:events');

module.exports = () => Promise.all(globalThis.demoServers.map((demo) => demo.kill() && once(demo, 'exit')));
