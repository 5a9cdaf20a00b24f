import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

const app = 'apps/mobile/src';
const tests = ['**/__tests__/**', '**/test-utils/**', 'apps/preview/e2e/**'];

/** The layers that each layer may import, beside itself, `domain` and `support`. */
const layers = {
  support: [],
  domain: [],
  validation: [],
  theme: [],
  db: [],
  records: [],
  device: [],
  application: ['db', 'device', 'records', 'validation'],
  components: ['theme'],
  screens: ['application', 'components', 'navigation', 'theme', 'validation'],
  navigation: ['application', 'components', 'screens', 'theme'],
};

const deviceOnly = {
  group: [
    'expo/fetch',
    'expo-file-system',
    'expo-network',
    'expo-sharing',
    'expo-sqlite',
    'react-native-share',
  ],
  message: 'Only src/device touches the network, files, SQLite or the share sheet.',
};
const fetchesShares = {
  name: 'expo-sharing',
  importNames: ['useIncomingShare', 'getResolvedSharedPayloadsAsync'],
  message: 'It requests the shared address before the user has tapped. Use getSharedPayloads.',
};
const noNode = { group: ['node:*'], message: 'A phone has no Node modules.' };
const noReact = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'],
  message: 'This layer is plain TypeScript.',
};
const absentOnHermes = ['Buffer', 'crypto', 'TextDecoder', 'process'].map((name) => ({
  name,
  message: 'It is absent or incomplete on a phone.',
}));
const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
  name,
  message: deviceOnly.message,
}));

function layerRules([layer, allowed]) {
  const shared = layer === 'support' ? [] : ['domain', 'support'];
  const barred = [...Object.keys(layers), 'test-utils'].filter(
    (other) => ![layer, ...shared, ...allowed].includes(other)
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${barred.join('|')})(/|$)`,
      message: `${layer} may import only: ${[...shared, ...allowed].join(', ') || 'itself'}.`,
    },
    noNode,
    ...(layer === 'device' ? [] : [deviceOnly]),
    ...(['support', 'domain', 'validation', 'db', 'records', 'application'].includes(layer)
      ? [noReact]
      : []),
  ];
  return {
    files: [`${app}/${layer}/**`],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { paths: [fetchesShares], patterns }],
      'no-restricted-globals': [
        'error',
        ...absentOnHermes,
        ...(layer === 'device' ? [] : networkGlobals),
      ],
    },
  };
}

export default defineConfig([
  { ignores: ['**/dist', '**/coverage', '.tools', '**/.expo', 'apps/mobile/{ios,android}'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: {} }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-restricted-imports': ['error', { paths: [fetchesShares] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...Object.entries(layers).map(layerRules),
]);
