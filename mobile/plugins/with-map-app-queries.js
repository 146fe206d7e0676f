const { withAndroidManifest } = require("expo/config-plugins");

/** Android hides other apps from `canOpenURL` unless their schemes are listed under `<queries>`. */
module.exports = function withMapAppQueries(config, { schemes }) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest.queries ??= [{}];
    const intents = (manifest.queries[0].intent ??= []);
    for (const scheme of schemes) {
      if (intents.some((intent) => intent.data?.[0].$["android:scheme"] === scheme)) continue;
      intents.push({
        action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
        data: [{ $: { "android:scheme": scheme } }],
      });
    }
    return mod;
  });
};
