import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { env } from 'node:process';

import { getHostStatusPath, type HostStatus } from '../dev/host/HostStatus';
import { buildHost, getJavaArguments } from './host/buildHost';
import { requireJavaToolchain } from './host/requireJavaToolchain';

const metroPort = String(env.METRO_PORT ?? 8081);
const hostPort = String(env.KEYBOARD_HOST_PORT ?? 8082);
const childProcessController = new AbortController();
const { signal } = childProcessController;

async function requireFreePort(variableName: string, port: string): Promise<void> {
  try {
    const server = createServer().listen(Number(port), '127.0.0.1');
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    console.error(`Cannot listen on port ${port}; set ${variableName} to a free port. ${String(error)}`);
    process.exit(1);
  }
}

function writeHostStatus(status: HostStatus): void {
  const statusPath = path.join('dev/public', getHostStatusPath(hostPort));
  mkdirSync(path.dirname(statusPath), { recursive: true });
  // The page polls the file, so the replacement must be atomic.
  writeFileSync(`${statusPath}.tmp`, JSON.stringify(status));
  renameSync(`${statusPath}.tmp`, statusPath);
}

/** Rejects when the build fails or the host exits. */
async function runHost(): Promise<never> {
  writeHostStatus({ state: 'starting' });
  await buildHost(signal);
  const javaArguments = ['-Djava.awt.headless=true', ...getJavaArguments('server.MainKt'), hostPort, metroPort];
  const host = spawn('java', javaArguments, { stdio: ['pipe', 'pipe', 'inherit'], signal });
  // The host's first output says that it is listening.
  host.stdout.once('data', () => writeHostStatus({ state: 'ready' })).pipe(process.stdout);
  await once(host, 'exit');
  throw new Error(`The host process ended with ${host.signalCode ?? `exitCode ${host.exitCode}`}.`);
}

function startMetro(): void {
  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', metroPort];
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...env, EXPO_OFFLINE: '1', EXPO_PUBLIC_KEYBOARD_HOST_PORT: hostPort },
    signal,
  })
    .on('exit', (exitCode) => process.exit(exitCode ?? 1))
    .on('error', reportError);
}

function reportError(error: Error): void {
  if (!signal.aborted) console.error(error.message);
}

async function main(): Promise<void> {
  requireJavaToolchain();
  await requireFreePort('METRO_PORT', metroPort);
  await requireFreePort('KEYBOARD_HOST_PORT', hostPort);

  process.on('exit', () => childProcessController.abort());
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => process.exit());

  // The screens work without the host, so its failure does not stop Metro.
  runHost().catch((error: Error) => {
    reportError(error);
    writeHostStatus({ state: 'failed', reason: error.message });
  });
  startMetro();
}

void main();
