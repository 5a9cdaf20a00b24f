const shippedAsModules = [
  '(@?expo|@?react-native|@react-navigation|standard-navigation|@shopify)',
  '(htmlparser2|entities|dom|nanoid|@exodus|html-encoding-sniffer|whatwg-mimetype|fast-check|pure-rand)',
].join('|');

module.exports = {
  preset: 'jest-expo',
  passWithNoTests: false,
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!${shippedAsModules})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
