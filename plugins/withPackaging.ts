import { CodeGenerator, withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const PACKAGING_SCRIPT: string = `android {
    // The keyboard memory-maps its dictionary and fonts from the APK.
    androidResources.noCompress.addAll(['dict', 'ttf'])

    // Without an upload key, a release build keeps the debug key, which Google Play rejects.
    if (project.hasProperty('KEYBOARD_UPLOAD_STORE_FILE')) {
        def uploadConfig = signingConfigs.create('upload')
        uploadConfig.storeFile = project.file(project.property('KEYBOARD_UPLOAD_STORE_FILE'))
        uploadConfig.storePassword = project.property('KEYBOARD_UPLOAD_STORE_PASSWORD')
        uploadConfig.keyAlias = project.property('KEYBOARD_UPLOAD_KEY_ALIAS')
        uploadConfig.keyPassword = project.property('KEYBOARD_UPLOAD_KEY_PASSWORD')
        buildTypes.release.signingConfig = uploadConfig
    }
}`;

/** `source` is app/build.gradle. The script follows the template's `android` block, so its settings take precedence. */
export function addPackagingScript(source: string): string {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: PACKAGING_SCRIPT,
    tag: 'keyboard-packaging',
    anchor: /^dependencies \{/,
    offset: 0,
    comment: '//',
  }).contents;
}

const withPackaging: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = addPackagingScript(mod.modResults.contents);
    return mod;
  });

export default withPackaging;
