import {
  APP_MANIFEST_PATH,
  checkLocation,
  findAndroidLocationErrors,
  findIosLocationErrors,
  readArchiveManifests,
} from '../../../scripts/check-native/location';
import {
  findFiles,
  readSourceFile,
} from '../../../scripts/check-native/project';
import { plantFault } from './plant-fault';

test('acceptance 10: no location permission or usage text survives from the app or a dependency', () => {
  expect(checkLocation()).toEqual([]);
});

test('detects a location permission in the app manifest', () => {
  const manifest = plantFault(
    APP_MANIFEST_PATH,
    'INTERNET',
    'ACCESS_FINE_LOCATION',
  );

  expect(findAndroidLocationErrors(manifest, [])).toEqual([
    expect.stringContaining(`ACCESS_FINE_LOCATION from ${manifest.path}`),
  ]);
});

test.each(['uses-permission', 'uses-permission-sdk-23'])(
  'detects a missing <%s> removal',
  tag => {
    const removal = `<${tag} android:name="android.permission.ACCESS_FINE_LOCATION" tools:node="remove" />`;
    const manifest = plantFault(APP_MANIFEST_PATH, removal, '');

    expect(findAndroidLocationErrors(manifest, [])).toEqual([
      expect.stringContaining(
        `<${tag}> android.permission.ACCESS_FINE_LOCATION`,
      ),
    ]);
  },
);

test('detects a location permission that a dependency adds', () => {
  const dependencyManifest = {
    path: 'tracker/AndroidManifest.xml',
    content: `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
      <uses-permission android:name="android.permission.ACCESS_BACKGROUND_LOCATION" />
    </manifest>`,
  };

  expect(
    findAndroidLocationErrors(readSourceFile(APP_MANIFEST_PATH), [
      dependencyManifest,
    ]),
  ).toEqual([
    expect.stringContaining('ACCESS_BACKGROUND_LOCATION from tracker'),
  ]);
});

test('reads the manifest inside a prebuilt Android library', () => {
  const [archivePath] = findFiles(
    'node_modules/@notifee/react-native/android/**/*.aar',
  );

  expect(readArchiveManifests(archivePath)[0].content).toContain(
    'POST_NOTIFICATIONS',
  );
});

test('detects a scan permission without neverForLocation', () => {
  const manifest = plantFault(
    APP_MANIFEST_PATH,
    'android:usesPermissionFlags="neverForLocation"',
    '',
  );

  expect(findAndroidLocationErrors(manifest, [])).toEqual([
    expect.stringContaining('lacks neverForLocation'),
  ]);
});

test.each([
  [
    'ios/Rollwave/Info.plist',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ],
  ['ios/Podfile', 'Bluetooth', 'LocationWhenInUse'],
])('detects location in %s', (filePath, original, replacement) => {
  const file = plantFault(filePath, original, replacement);

  expect(findIosLocationErrors([file])).toEqual([
    `${file.path} contains ${replacement}`,
  ]);
});
