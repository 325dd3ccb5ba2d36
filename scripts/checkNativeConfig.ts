import { execSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string | undefined>;
}

/** The parts of `expo config --type introspect` that the checks read. */
interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: {
        infoPlist: {
          UIBackgroundModes?: string[];
          NSMicrophoneUsageDescription?: string;
          UIUserInterfaceStyle?: string;
          UIApplicationSceneManifest?: unknown;
        };
        entitlements: Record<string, unknown>;
      };
      android: {
        colorsNight: { resources: { color?: ManifestElement[] } };
        manifest: {
          manifest: {
            'uses-permission': ManifestElement[];
            application: (ManifestElement & { service?: ManifestElement[] })[];
          };
        };
      };
    };
  };
}

/** Returns whether each requirement holds, by its description. */
function checkRequirements(config: IntrospectedConfig): Record<string, boolean> {
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const services = manifest.application.flatMap((application) => application.service ?? []);
  const hasPermission = (name: string): boolean =>
    manifest['uses-permission'].some(
      ({ $ }) => $['android:name'] === `android.permission.${name}` && $['tools:node'] !== 'remove',
    );

  return {
    'iOS UIBackgroundModes includes audio': !!ios.infoPlist.UIBackgroundModes?.includes('audio'),
    'iOS has no NSMicrophoneUsageDescription': !('NSMicrophoneUsageDescription' in ios.infoPlist),
    'iOS has a UIApplicationSceneManifest': !!ios.infoPlist.UIApplicationSceneManifest,
    'iOS UIUserInterfaceStyle is Automatic': ios.infoPlist.UIUserInterfaceStyle === 'Automatic',
    "Android's splash screen has a night colour": !!android.colorsNight.resources.color?.some(
      ({ $ }) => $.name === 'splashscreen_background',
    ),
    'iOS has no aps-environment entitlement': !('aps-environment' in ios.entitlements),
    "Android declares expo-audio's mediaPlayback service": services.some(
      ({ $ }) =>
        $['android:name'] === 'expo.modules.audio.service.AudioControlsService' &&
        $['android:foregroundServiceType'] === 'mediaPlayback',
    ),
    'Android has FOREGROUND_SERVICE_MEDIA_PLAYBACK': hasPermission(
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    ),
    'Android has no RECORD_AUDIO': !hasPermission('RECORD_AUDIO'),
    'Android has supportsRtl false': manifest.application.every(
      ({ $ }) => $['android:supportsRtl'] === 'false',
    ),
  };
}

const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
for (const [requirement, isMet] of Object.entries(checkRequirements(JSON.parse(output)))) {
  console.log(`${isMet ? 'pass' : 'FAIL'}  ${requirement}`);
  if (!isMet) process.exitCode = 1;
}
