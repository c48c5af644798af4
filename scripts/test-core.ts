import { runMavenBuild } from './host/buildHost';
import { requireJavaToolchain } from './host/requireJavaToolchain';

// Keeps warnings, errors and Surefire's report, and omits Maven's progress lines.
const LOG_ARGUMENTS = [
  '-Dorg.slf4j.simpleLogger.defaultLogLevel=warn',
  '-Dorg.slf4j.simpleLogger.log.org.apache.maven.plugin.surefire=info',
];

requireJavaToolchain();
console.log('Compiling the Kotlin keyboard and its tests...');
// A -Dtest=PATTERN argument usually matches in only one of the two Maven modules.
const testArguments = ['-Dsurefire.failIfNoSpecifiedTests=false', ...process.argv.slice(2)];
runMavenBuild([...LOG_ARGUMENTS, ...testArguments], process.stdout).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
