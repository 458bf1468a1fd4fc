import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';

it('asks for only the permissions that it uses', () => {
  const printed = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: path.join(__dirname, '..'), env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  );
  const { ios, android } = JSON.parse(printed)._internal.modResults;
  const asked =
    Platform.OS === 'ios'
      ? [
          ...Object.keys(ios.entitlements),
          ...Object.keys(ios.infoPlist).filter((key) => /Usage|Background/.test(key)),
        ]
      : android.manifest.manifest['uses-permission']
          .filter(({ $ }) => $['tools:node'] !== 'remove')
          .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(
    Platform.select({
      ios: ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
      android: ['CAMERA', 'INTERNET', 'VIBRATE'],
    }),
  );
});
