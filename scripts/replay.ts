import { spawnSync } from 'node:child_process';

import { buildHost, getJavaArguments } from './host/buildHost';
import { requireJavaToolchain } from './host/requireJavaToolchain';

async function runReplay(): Promise<void> {
  requireJavaToolchain();
  await buildHost();
  const java = spawnSync('java', getJavaArguments('replay.ReplayMainKt'), { stdio: 'inherit' });
  process.exitCode = java.status ?? 1;
}

void runReplay();
