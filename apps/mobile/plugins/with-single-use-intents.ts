import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const DISCARD_INTENT_SOURCE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/**
 * Android recreates an activity with the intent that first started it, which would replay a share or
 * a link. Only `MainActivity` can detect that, because it passes no saved state on to Expo's modules.
 */
const withSingleUseIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: DISCARD_INTENT_SOURCE,
      tag: 'single-use-intents',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withSingleUseIntents;
