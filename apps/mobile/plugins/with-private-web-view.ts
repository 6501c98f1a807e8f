import {
  CodeGenerator,
  withDangerousMod,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const SOURCE_FILE_NAME = 'PrivateWebViewPackage.java';
const SOURCE_DIRECTORY = 'app/src/main/java/app/weeknight/webview';
const REPLACE_PACKAGE_SOURCE = `          removeAll { it is com.reactnativecommunity.webview.RNCWebViewPackage }
          add(app.weeknight.webview.PrivateWebViewPackage())`;

const withPackageSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const { platformProjectRoot } = projectConfig.modRequest;
      await cp(
        join(__dirname, SOURCE_FILE_NAME),
        join(platformProjectRoot, SOURCE_DIRECTORY, SOURCE_FILE_NAME),
      );
      return projectConfig;
    },
  ]);

/**
 * On Android, react-native-webview gives any page the app's camera permission without a prompt, and
 * has no prop against it. This replaces its package with a subclass.
 */
const withPrivateWebView: ConfigPlugin = (config) =>
  withMainApplication(withPackageSource(config), (applicationConfig) => {
    applicationConfig.modResults.contents = CodeGenerator.mergeContents({
      src: applicationConfig.modResults.contents,
      newSrc: REPLACE_PACKAGE_SOURCE,
      tag: 'private-web-view',
      anchor: /PackageList\(this\)\.packages\.apply/,
      offset: 1,
      comment: '          //',
    }).contents;
    return applicationConfig;
  });

export default withPrivateWebView;
