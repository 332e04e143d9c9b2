const { existsSync } = require('node:fs');

module.exports = {
  testTimeout: 30_000,
  projects: [
    { displayName: 'domain', rootDir: '<rootDir>/domain', transform: { '\\.ts$': '@swc/jest' } },
    ...(existsSync(`${__dirname}/server/jest.config.js`) ? ['<rootDir>/server'] : []),
    ...require('./app/jest.config').projects,
  ],
};
