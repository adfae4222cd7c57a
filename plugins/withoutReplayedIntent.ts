import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'super.onCreate(null)';
const GUARD = `if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null`;

/** Android hands a recreated activity its first intent again, which would repeat an earlier "Open with". */
const withoutReplayedIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { contents, path } = activityConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`${path} must contain "${ANCHOR}"`);
    if (!contents.includes(GUARD))
      activityConfig.modResults.contents = contents.replace(ANCHOR, `${GUARD}\n    ${ANCHOR}`);
    return activityConfig;
  });

export default withoutReplayedIntent;
