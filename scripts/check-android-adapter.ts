// Checks the adapter's syntax, imports and calls into the core. It cannot check calls into the Android platform.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { collectDiagnostics, type Diagnostic } from './adapterCheck/diagnostics';
import { findFaults } from './adapterCheck/findFaults';
import { requireJavaToolchain } from './host/requireJavaToolchain';

const SEEDED_FAULTS_PATH: string = path.resolve('scripts/adapterCheck/seeded/SeededFaults.kt');

/** Returns the number of seeded faults. Throws unless `faults` has all of their lines and no other line. */
function verifySeededFaults(faults: Diagnostic[]): number {
  const expectedLines = readFileSync(SEEDED_FAULTS_PATH, 'utf8')
    .split('\n')
    .flatMap((text, index) => (text.includes('// fault:') ? [index + 1] : []));
  const reportedLines = [...new Set(faults.map((fault) => fault.line))].sort((first, second) => first - second);
  assert.deepEqual(
    reportedLines,
    expectedLines,
    `Self-test: expected faults on lines ${expectedLines.join()} of SeededFaults.kt, got ${reportedLines.join()}`,
  );
  return expectedLines.length;
}

requireJavaToolchain();
console.log('Compiling the Android adapter with the core...');
const faults = findFaults(collectDiagnostics());
const adapterFaults = faults.filter((fault) => fault.filePath !== SEEDED_FAULTS_PATH);
for (const { filePath, line, column, name, message } of adapterFaults) {
  console.error(`${path.relative('.', filePath)}:${line}:${column} [${name}] ${message}`);
}
if (adapterFaults.length > 0) process.exit(1);
console.log(`No fault in the adapter. The self-test found all ${verifySeededFaults(faults)} seeded faults.`);
