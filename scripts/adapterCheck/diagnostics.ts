import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export interface Diagnostic {
  filePath: string;
  /** One-based, like `column`. */
  line: number;
  column: number;
  /** The compiler's internal name, such as `UNRESOLVED_REFERENCE`. */
  name: string;
  message: string;
}

const DIAGNOSTIC_PATTERN: RegExp = /\[ERROR\] (file:.+\.kt):(\d+):(\d+) (?:\[(\w+)\] )?(.*)/g;

/** Compiles the core, the adapter and the seeded faults together, and returns the compiler's errors. */
export function collectDiagnostics(): Diagnostic[] {
  const maven = spawnSync('mvn', ['--quiet', '--file', 'scripts/adapterCheck/pom.xml', 'kotlin:compile'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  // Maven prints each error twice: when it occurs, and in its summary.
  const matchByText = new Map([...maven.stdout.matchAll(DIAGNOSTIC_PATTERN)].map((match) => [match[0], match]));
  if (matchByText.size === 0) throw new Error(`Maven printed no Kotlin diagnostics:\n${maven.stdout}${maven.stderr}`);
  return [...matchByText.values()].map(([, fileUrl = '', line, column, name = 'SYNTAX', message = '']) => ({
    filePath: fileURLToPath(fileUrl),
    line: Number(line),
    column: Number(column),
    name,
    message,
  }));
}
