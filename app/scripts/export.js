// A release export. Its arguments go on to `expo export`, such as `-p web`.
const { spawnSync } = require('node:child_process');

const args = process.argv.slice(2);
// Expo's tree shaking is experimental, so it is used only for the build that the browser tests run.
const webOnly = args.includes('web') && !args.some((arg) => /ios|android|^all$/.test(arg));

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...args],
  {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(webOnly && { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' }),
      ...process.env,
    },
  },
);
process.exit(status ?? 1);
