import { existsSync, readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** A server feature imports only from the rows above its own, and only through their index. */
const SERVER_LAYERS = [
  ['accounts', 'addresses', 'directions'],
  ['notices', 'photos', 'places'],
  ['review-queue'],
  ['profiles', 'wallet', 'fares'],
  ['day-passes'],
  ['orders'],
  ['dispatch', 'chat', 'calls', 'reports'],
  ['shops', 'bookings'],
  ['deletion', 'earnings', 'audit'],
];

const featuresOf = (workspace) =>
  existsSync(`${import.meta.dirname}/${workspace}/src/features`)
    ? readdirSync(`${import.meta.dirname}/${workspace}/src/features`)
    : [];
const layerOf = (feature) => SERVER_LAYERS.findIndex((layer) => layer.includes(feature));
const outside = (target, ...from) => ({ target, from });

const zones = [
  outside('domain', 'server', 'app'),
  outside('server', 'app'),
  outside('app', 'server'),
  outside('server/src/shared', 'server/src/features'),
  ...['server/src/shared', 'server/src/features', 'server/src/assemble.ts'].map((target) =>
    outside(target, 'server/src/demo', 'server/src/stand-in', 'server/src/cli'),
  ),
  ...featuresOf('server').map((feature) => ({
    target: `server/src/features/${feature}`,
    from: 'server/src/features',
    except: [
      feature,
      ...SERVER_LAYERS.slice(0, Math.max(layerOf(feature), 0))
        .flat()
        .map((lower) => `${lower}/index.ts`),
    ],
    message: 'Import a lower feature, through its index (see SERVER_LAYERS).',
  })),
  outside('app/src/shared', 'app/src/features', 'app/src/navigation', 'app/src/redux'),
  outside('app/src/features', 'app/src/navigation', 'app/src/redux'),
  ...featuresOf('app').map((feature) => ({
    target: `app/src/features/${feature}`,
    from: 'app/src/features',
    except: [feature],
    message: 'App features meet only through shared/ and route names.',
  })),
];

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'app/ios', 'app/android']),
  expo,
  {
    // These follow every import into node_modules, and the type check already covers them.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-unresolved', 'no-named-as-default']
        .concat('no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{domain,server,app}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: { 'import/ignore': ['node_modules'] },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['{server,e2e,bench,scripts,bin}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
);
