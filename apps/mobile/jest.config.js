const doubles = require('./src/test-utils/phone/modules.json');

const shippedAsModules = [
  '(@?expo|@?react-native|@react-navigation|standard-navigation|@shopify)',
  '(htmlparser2|entities|dom|nanoid|@exodus|html-encoding-sniffer|whatwg-mimetype|linkify-it|uc.micro|fast-check|pure-rand)',
].join('|');

const branchFloors = {
  application: 85,
  components: 75,
  db: 85,
  device: 75,
  domain: 90,
  records: 80,
  screens: 75,
  support: 85,
  validation: 90,
};

module.exports = {
  preset: 'jest-expo',
  passWithNoTests: false,
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: Object.fromEntries(
    Object.entries(doubles).map(([name, file]) => [
      `^${name}$`,
      `<rootDir>/src/test-utils/phone/${file}`,
    ])
  ),
  setupFiles: ['<rootDir>/src/test-utils/phone/jestSetup.ts'],
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { '\\.mts$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${shippedAsModules})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!src/test-utils/**', '!**/*.d.ts'],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: Object.fromEntries(
    Object.entries(branchFloors).map(([layer, branches]) => [`./src/${layer}/`, { branches }])
  ),
};
