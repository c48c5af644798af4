import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { buildHost } from './host/buildHost';
import { requireJavaToolchain } from './host/requireJavaToolchain';

const TEST_DIRECTORY = 'test/conformance';
const DATA_FILE_NAMES = [
  'alphabets.json',
  'chord-keys.tsv',
  'korean.tsv',
  'running-text.tsv',
  'terminal-keys.tsv',
  'vietnamese-telex.tsv',
];
const PROGRAMS = [
  { name: 'bash', command: 'bash', versionOption: '--version' },
  { name: 'vim', command: 'vim', versionOption: '--version' },
  { name: 'tmux', command: 'tmux', versionOption: '-V' },
  { name: 'script from util-linux', command: 'script', versionOption: '--version' },
];

function findDataProblems(languagesDirectory: string): string[] {
  if (!existsSync(languagesDirectory)) return [`The directory ${languagesDirectory} does not exist.`];
  return DATA_FILE_NAMES.map((fileName) => path.join(languagesDirectory, fileName))
    .filter((filePath) => !existsSync(filePath))
    .map((filePath) => `The data file ${filePath} does not exist.`);
}

function findProgramProblems(): string[] {
  return PROGRAMS.filter(({ command, versionOption }) => spawnSync(command, [versionOption]).status !== 0).map(
    ({ name }) => `The program ${name} is required, but it is not on PATH or does not run.`,
  );
}

function exitWithProblems(problems: string[]): never {
  console.error(problems.join('\n'));
  process.exit(1);
}

async function runConformanceTests(dataDirectory: string | undefined): Promise<void> {
  if (dataDirectory === undefined) exitWithProblems(['Usage: npm run test:conformance -- DATA_DIRECTORY']);
  // npm runs scripts in the repository root, and INIT_CWD is where the user typed the command.
  const languagesDirectory = path.resolve(process.env.INIT_CWD ?? '.', dataDirectory, 'languages');
  const problems = [...findDataProblems(languagesDirectory), ...findProgramProblems()];
  if (problems.length > 0) exitWithProblems(problems);
  requireJavaToolchain();
  await buildHost();

  const testPaths = readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .map((fileName) => path.join(TEST_DIRECTORY, fileName));
  const testRunner = spawnSync(process.execPath, ['--import', 'tsx', '--test', '--test-reporter=spec', ...testPaths], {
    stdio: 'inherit',
    env: { ...process.env, LANGUAGES_DATA_DIRECTORY: languagesDirectory },
  });
  process.exitCode = testRunner.status ?? 1;
}

void runConformanceTests(process.argv[2]);
