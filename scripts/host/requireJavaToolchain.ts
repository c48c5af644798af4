import { spawnSync } from 'node:child_process';

const MIN_JDK_VERSION = 17;

function findToolchainProblem(): string | undefined {
  const javac = spawnSync('javac', ['-version'], { encoding: 'utf8' });
  if (javac.status !== 0) return `JDK ${MIN_JDK_VERSION} is required, but javac is not on PATH.`;
  const jdkVersion = Number(/javac (\d+)/.exec(javac.stdout + javac.stderr)?.[1]);
  if (jdkVersion < MIN_JDK_VERSION) return `JDK ${MIN_JDK_VERSION} is required, but javac is version ${jdkVersion}.`;
  if (spawnSync('mvn', ['--version']).status !== 0) return 'Maven is required, but mvn is not on PATH or does not run.';
  return undefined;
}

/** Exits the process with a message that names the missing prerequisite. */
export function requireJavaToolchain(): void {
  const problem = findToolchainProblem();
  if (problem === undefined) return;
  console.error(`${problem} The README lists the prerequisites.`);
  process.exit(1);
}
