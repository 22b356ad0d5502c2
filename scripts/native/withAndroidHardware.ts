import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Manifest, Styles } = AndroidConfig;

/** A switch interface or keyboard that connects, or wakes from sleep, can change `navigation`. */
const HANDLED_CHANGES = [
  'navigation',
  'touchscreen',
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'mcc',
  'mnc',
];

/** Android restarts the activity on any other change, and expo-speech's engine ends with it. */
const withoutRestarts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...HANDLED_CHANGES])].join('|');
    return mod;
  });

/** The view that hears switches fills the window, so its focus highlight would grey the whole screen. */
const withoutFocusHighlight: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'android:defaultFocusHighlightEnabled',
      value: 'false',
      targetApi: '26',
    });
    return mod;
  });

/** Google Play would take the permissions to mean that a tablet without these cannot run Sayleaf. */
const withOptionalFeatures: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus', 'microphone'].map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return mod;
  });

const withAndroidHardware: ConfigPlugin = (config) =>
  withPlugins(config, [withoutRestarts, withoutFocusHighlight, withOptionalFeatures]);

export default withAndroidHardware;
