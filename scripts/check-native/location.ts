import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { findNativePackageDirectories } from './autolinking';
import { findFiles, readSourceFile, type SourceFile } from './project';
import { parseXml } from './xml';

export const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
// Info.plist keys, also as INFOPLIST_KEY_ build settings, and the location
// handlers that `setup_permissions` compiles in.
const IOS_LOCATION_PATTERN =
  /NSLocation\w+|\bLocation(Accuracy|Always|WhenInUse)\b/g;

// Maven dependencies are not available to scan, and one of them, RxAndroidBle,
// declares location. These removals are therefore always required.
const REQUIRED_REMOVALS = PERMISSION_TAGS.flatMap(tag =>
  ['COARSE', 'FINE'].map(accuracy => ({
    source: 'a Maven dependency',
    tag,
    name: `android.permission.ACCESS_${accuracy}_LOCATION`,
  })),
);

function parsePermissions(manifest: SourceFile) {
  const document = parseXml(manifest.content.trim());
  return PERMISSION_TAGS.flatMap(tag =>
    Array.from(document.getElementsByTagName(tag), element => ({
      source: manifest.path,
      tag,
      name: element.getAttribute('android:name') ?? '',
      flags: element.getAttribute('android:usesPermissionFlags'),
      isRemoval: element.getAttribute('tools:node') === 'remove',
    })),
  );
}

/** Applies the manifest merger's rule: a removal matches on both tag and name. */
export function findAndroidLocationErrors(
  appManifest: SourceFile,
  dependencyManifests: SourceFile[],
): string[] {
  const appPermissions = parsePermissions(appManifest);
  const removals = appPermissions.filter(({ isRemoval }) => isRemoval);
  const inheritedPermissions = [
    ...REQUIRED_REMOVALS,
    ...dependencyManifests
      .flatMap(parsePermissions)
      .filter(({ isRemoval }) => !isRemoval),
  ].filter(
    ({ tag, name }) =>
      !removals.some(removal => removal.tag === tag && removal.name === name),
  );
  const errors = [
    ...appPermissions.filter(({ isRemoval }) => !isRemoval),
    ...inheritedPermissions,
  ]
    .filter(({ name }) => name.includes('LOCATION'))
    .map(
      ({ source, tag, name }) =>
        `<${tag}> ${name} from ${source} would survive the manifest merge`,
    );

  const scanPermission = appPermissions.find(
    ({ name }) => name === 'android.permission.BLUETOOTH_SCAN',
  );
  if (scanPermission?.flags !== 'neverForLocation') {
    errors.push(`${appManifest.path}: BLUETOOTH_SCAN lacks neverForLocation`);
  }
  return errors;
}

export function findIosLocationErrors(files: SourceFile[]): string[] {
  return files.flatMap(file =>
    Array.from(
      file.content.matchAll(IOS_LOCATION_PATTERN),
      ([match]) => `${file.path} contains ${match}`,
    ),
  );
}

export function readArchiveManifests(archivePath: string): SourceFile[] {
  const entries = unzipSync(readFileSync(archivePath), {
    filter: ({ name }) => name === 'AndroidManifest.xml',
  });
  return Object.values(entries).map(bytes => ({
    path: archivePath,
    content: strFromU8(bytes),
  }));
}

export function checkLocation(): string[] {
  const packageDirectories = findNativePackageDirectories();
  const findPackageFiles = (pattern: string) =>
    packageDirectories.flatMap(directory => findFiles(pattern, directory));

  const dependencyManifests = [
    ...findPackageFiles('android/**/AndroidManifest*.xml').map(readSourceFile),
    ...findPackageFiles('android/**/*.aar').flatMap(readArchiveManifests),
  ];
  // A build type's manifest outranks the main one, so its removals do not apply.
  const overlayErrors = findFiles('android/app/src/!(main)/AndroidManifest.xml')
    .map(readSourceFile)
    .flatMap(parsePermissions)
    .filter(({ name, isRemoval }) => name.includes('LOCATION') && !isRemoval)
    .map(({ source, name }) => `${source} declares ${name}`);
  const iosFiles = [
    ...findFiles('ios/**/{Podfile,*.plist,*.strings,*.xcconfig,*.pbxproj}'),
    ...findPackageFiles('{ios,apple}/**/*.plist'),
  ].map(readSourceFile);

  return [
    ...findAndroidLocationErrors(
      readSourceFile(APP_MANIFEST_PATH),
      dependencyManifests,
    ),
    ...overlayErrors,
    ...findIosLocationErrors(iosFiles),
  ];
}
