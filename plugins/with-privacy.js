// Takes back what Expo's template and the libraries ask for, and no feature needs. It must be first in
// app.json: mods run in reverse order, so the first plugin has the last word.
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** Debug builds keep the first two, to reach the development server and draw its errors. */
const NOT_IN_RELEASE = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.VIBRATE',
  // expo-notifications brings push, install tracking and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const removals = NOT_IN_RELEASE.map(
  (name) => `  <uses-permission android:name="${name}" tools:node="remove"/>`,
);

// Up to Android 9, expo-image-picker opens the camera only with the storage permission.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${removals.join('\n')}
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:node="replace"/>
  <uses-feature android:name="android.hardware.camera" android:required="false"/>
</manifest>
`;

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n');

const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

const withAndroidFile = (config, path, contents) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, contents);
      return mod;
    },
  ]);

/** Gradle merges this over the main manifest and every library's, in release builds only. */
const withReleaseManifest = (config) =>
  withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);

/** From Android 12, `allowBackup` does not stop a direct transfer to another phone. */
const withoutTransfer = (config) =>
  withAndroidManifest(
    withAndroidFile(config, 'main/res/xml/data_extraction_rules.xml', EXTRACTION_RULES),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return mod;
    },
  );

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withReleaseManifest, withoutTransfer, withoutPush, withoutLiveActivities]);
