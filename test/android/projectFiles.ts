import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readProjectFile(relativePath) {
  return readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}

/** `className` is fully qualified. */
export function readAdapterClass(className) {
  return readProjectFile(`modules/keyboard/android/src/main/kotlin/${className.replaceAll('.', '/')}.kt`);
}
