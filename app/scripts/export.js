// A release export. Its arguments go on to `expo export`, such as `-p web`.
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
    },
  },
);
process.exit(status ?? 1);
