module.exports = {
  displayName: 'server',
  transform: { '\\.ts$|country-to-currency': '@swc/jest' },
  // That package is published only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!country-to-currency)'],
  globalSetup: '<rootDir>/test/global-setup.ts',
  globalTeardown: '<rootDir>/test/global-teardown.ts',
};
