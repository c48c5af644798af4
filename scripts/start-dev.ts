import { spawn } from 'node:child_process';

import { requireJavaToolchain } from './host/requireJavaToolchain';

const metroPort = process.env.METRO_PORT ?? '8081';

requireJavaToolchain();

const metro = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--localhost', '--port', metroPort],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
);
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
