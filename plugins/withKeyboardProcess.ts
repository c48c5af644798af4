import { CodeGenerator, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const INSERTIONS: { tag: string; anchor: RegExp; newSrc: string }[] = [
  {
    tag: 'keyboard-process-import',
    anchor: /^import android\.app\.Application$/,
    newSrc: 'import app.functionkeykeyboard.adapter.service.isKeyboardProcess',
  },
  { tag: 'keyboard-process-create', anchor: /super\.onCreate\(/, newSrc: '    if (isKeyboardProcess()) return' },
  {
    tag: 'keyboard-process-configuration',
    anchor: /super\.onConfigurationChanged\(/,
    newSrc: '    if (isKeyboardProcess()) return',
  },
];

/** `source` is MainApplication.kt. Throws when it lacks an anchor line. */
export function addProcessGuard(source: string): string {
  return INSERTIONS.reduce(
    (src, insertion) => CodeGenerator.mergeContents({ ...insertion, src, offset: 1, comment: '//' }).contents,
    source,
  );
}

/**
 * Android creates MainApplication in every process of the app. This keeps it from loading React Native in the
 * keyboard's process, where that would cost memory and would fail before the first unlock.
 */
const withKeyboardProcess: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = addProcessGuard(mod.modResults.contents);
    return mod;
  });

export default withKeyboardProcess;
