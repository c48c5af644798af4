import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';

const CORE_DIRECTORY = 'modules/keyboard/core';
const HOST_DIRECTORY = 'dev/keyboard-host';
const POM_PATHS = ['pom.xml', `${CORE_DIRECTORY}/pom.xml`, `${HOST_DIRECTORY}/pom.xml`];
const SOURCE_DIRECTORIES = [
  `${CORE_DIRECTORY}/src/main`,
  `${CORE_DIRECTORY}/src/testFixtures`,
  `${HOST_DIRECTORY}/src/main`,
];
// Classes load faster from an archive than from a directory.
const JAR_PATHS = [`${CORE_DIRECTORY}/target/keyboard-core.jar`, `${HOST_DIRECTORY}/target/keyboard-host.jar`];
const SOURCE_HASH_PATH = `${HOST_DIRECTORY}/target/sources.sha256`;

function hashSources(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith('.kt'))
      .map((relativePath) => path.join(directory, relativePath)),
  );
  const hash = createHash('sha256');
  for (const filePath of [...POM_PATHS, ...sourcePaths.sort()]) {
    hash.update(path.resolve(filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Runs `mvn package` with `mavenArguments`, and records which sources it built. */
export async function runMavenBuild(mavenArguments: string[], output: Writable, signal?: AbortSignal): Promise<void> {
  const sourceHash = hashSources();
  rmSync(SOURCE_HASH_PATH, { force: true });
  const maven = spawn('mvn', ['package', ...mavenArguments], { stdio: ['ignore', output, process.stderr], signal });
  const [exitCode] = (await once(maven, 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`The Maven build failed with exitCode ${exitCode}.`);
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/** Compiles the core and the development host if their sources changed. Build output goes to standard error. */
export async function buildHost(signal?: AbortSignal): Promise<void> {
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === hashSources()) return;
  console.error('Compiling the Kotlin keyboard...');
  await runMavenBuild(['--quiet', '-Dmaven.test.skip'], process.stderr, signal);
}

/** The arguments of `java` that run `mainClass`, a name relative to the host's package, after `buildHost`. */
export function getJavaArguments(mainClass: string): string[] {
  const dependencyClasspath = readFileSync(`${HOST_DIRECTORY}/target/classpath.txt`, 'utf8');
  const classpath = [...JAR_PATHS, dependencyClasspath].join(path.delimiter);
  return ['-Dfile.encoding=UTF-8', '-classpath', classpath, `app.functionkeykeyboard.host.${mainClass}`];
}
