import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Diagnostic } from './diagnostics';

const CORE_DIRECTORY: string = path.resolve('modules/keyboard/core/src/main/kotlin');
const PLATFORM_IMPORT_PATTERN: RegExp = /^import (android|androidx|com\.android|com\.tencent|expo)\.|\.BuildConfig$/;
const TOP_LEVEL_DECLARATION_PATTERN: RegExp = /^(?:\w+ )*(?:class|interface|object|fun) (?:<\w+> )?(?:\w+\.)?(\w+)/gm;

// The compiler prints a type that it could not resolve as "???".
const UNRESOLVED_TYPE_MARKER: string = '???';

// These are faults whenever all of their types are resolved.
const FAULT_NAMES: ReadonlySet<string> = new Set([
  'ABSTRACT_MEMBER_NOT_IMPLEMENTED',
  'ARGUMENT_TYPE_MISMATCH',
  'INVISIBLE_REFERENCE',
  'NAMED_PARAMETER_NOT_FOUND',
  'NO_ELSE_IN_WHEN',
  'NO_VALUE_FOR_PARAMETER',
  'RETURN_TYPE_MISMATCH',
  'SYNTAX',
  'TOO_MANY_ARGUMENTS',
  'UNSAFE_CALL',
]);

// Methods of Expo's definition builders, which have capitalized names and need no import.
const EXPO_DSL_PATTERN: RegExp = /^(AsyncFunction|Events|Name|On[A-Z]\w+|Prop|View)$/;

function listCoreNames(): Set<string | undefined> {
  const sources = readdirSync(CORE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.kt'))
    .map((relativePath) => readFileSync(path.join(CORE_DIRECTORY, relativePath), 'utf8'));
  const declarations = [...sources.join('\n').matchAll(TOP_LEVEL_DECLARATION_PATTERN)];
  return new Set(declarations.filter(([text]) => !text.startsWith('private')).map(([, name]) => name));
}

function isFaultyReference(diagnostic: Diagnostic, lines: string[], coreNames: Set<string | undefined>): boolean {
  const findImport = (name: string): string | undefined =>
    lines.find((line) => line.startsWith('import ') && line.endsWith(`.${name}`));
  const [, name = '', receiverType] = /'(\w+)'(?: on receiver of type '(\w+))?/.exec(diagnostic.message) ?? [];
  if (findImport(name) !== undefined) return false;
  if (receiverType !== undefined) return coreNames.has(receiverType);

  const precedingText = lines[diagnostic.line - 1]?.slice(0, diagnostic.column - 1) ?? '';
  const qualifier = /(\w*)(\.|::)$/.exec(precedingText)?.[1];
  if (qualifier !== undefined) return findImport(qualifier)?.includes('functionkeykeyboard.core.') === true;

  // An unqualified lowercase name can be a member that the class inherits from the platform.
  return coreNames.has(name) || (/^[A-Z]/.test(name) && !EXPO_DSL_PATTERN.test(name));
}

/** Drops the diagnostics that the missing Android, Expo, Billing and MMKV classes cause. */
export function findFaults(diagnostics: Diagnostic[]): Diagnostic[] {
  const coreNames = listCoreNames();
  return diagnostics.filter((diagnostic) => {
    if (diagnostic.filePath.startsWith(CORE_DIRECTORY)) return true;
    const lines = readFileSync(diagnostic.filePath, 'utf8').split('\n');
    switch (diagnostic.name) {
      case 'UNRESOLVED_IMPORT':
        return !PLATFORM_IMPORT_PATTERN.test(lines[diagnostic.line - 1] ?? '');
      case 'UNRESOLVED_REFERENCE':
        return isFaultyReference(diagnostic, lines, coreNames);
      case 'NOTHING_TO_OVERRIDE':
        return diagnostic.message.includes('Potential signatures');
      default:
        return FAULT_NAMES.has(diagnostic.name) && !diagnostic.message.includes(UNRESOLVED_TYPE_MARKER);
    }
  });
}
