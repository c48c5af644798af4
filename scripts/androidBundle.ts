import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function runPackageCommand(commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

/** Exports the release JavaScript bundle. Each returned path starts with a slash and is relative to the project root. */
export function listBundleSourcePaths(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keyboard-bundle-'));
  try {
    const exportOptions = ['--platform', 'android', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
    runPackageCommand(['expo', 'export', ...exportOptions]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith('.map'))
      .map((relativePath) => readFileSync(path.join(outputDirectory, relativePath), 'utf8'))
      .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
