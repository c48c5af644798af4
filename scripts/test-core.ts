import { spawnSync } from 'node:child_process';

import { requireJavaToolchain } from './host/requireJavaToolchain';

// Keeps warnings, errors and Surefire's report, and omits Maven's progress lines.
const LOG_ARGUMENTS = [
  '-Dorg.slf4j.simpleLogger.defaultLogLevel=warn',
  '-Dorg.slf4j.simpleLogger.log.org.apache.maven.plugin.surefire=info',
];

requireJavaToolchain();
console.log('Compiling the Kotlin keyboard and its tests...');
// A -Dtest=PATTERN argument usually matches in only one of the two Maven modules.
const testArguments = ['test', '-Dsurefire.failIfNoSpecifiedTests=false', ...process.argv.slice(2)];
process.exitCode = spawnSync('mvn', [...LOG_ARGUMENTS, ...testArguments], { stdio: 'inherit' }).status ?? 1;
