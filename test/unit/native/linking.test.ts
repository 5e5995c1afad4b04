import { findAutolinkingErrors } from '../../../scripts/check-native/autolinking';
import {
  findMissingDeclarations,
  getKotlinSignatures,
  getObjcSignatures,
} from '../../../scripts/check-native/codegen';
import { readSourceFile } from '../../../scripts/check-native/project';
import {
  findXcodeProjectErrors,
  XCODE_PROJECT_PATH,
} from '../../../scripts/check-native/xcode-project';
import { plantFault } from './plant-fault';

test('detects a native package that is not autolinked', () => {
  expect(findAutolinkingErrors(['/masked-view'], [])).toEqual([
    expect.stringContaining('/masked-view'),
  ]);
});

test('detects a native package that is autolinked on one platform only', () => {
  const linkedPackage = {
    root: '/zeroconf',
    platforms: { android: {}, ios: null },
  };

  expect(findAutolinkingErrors(['/zeroconf'], [linkedPackage])).toHaveLength(1);
});

test('detects a wrong file reference in the Xcode project', () => {
  const project = plantFault(
    XCODE_PROJECT_PATH,
    'Rollwave/RollwaveClock.mm',
    'Rollwave/Renamed.mm',
  );

  expect(findXcodeProjectErrors(project.content)).toEqual([
    expect.stringContaining(
      'Renamed.mm is in a build phase but does not exist',
    ),
    expect.stringContaining('RollwaveClock.mm is in no build phase'),
  ]);
});

test('detects a Kotlin method that differs from its spec', () => {
  const javaSpec = `
    public abstract double getMonotonicTime();
    public abstract String getBootId(boolean isCached);`;
  const module = readSourceFile(
    'android/app/src/main/java/app/rollwave/ClockModule.kt',
  );

  expect(
    findMissingDeclarations(module, getKotlinSignatures(javaSpec)),
  ).toEqual([
    `${module.path} lacks: override fun getBootId(isCached: Boolean): String`,
  ]);
});

test('detects an Objective-C method that differs from its spec', () => {
  const header = [
    '@protocol NativeClockSpec <RCTTurboModule>',
    '- (NSNumber *)getMonotonicTime;',
    '- (NSNumber *)getBootId;',
    '@end',
  ].join('\n');
  const module = readSourceFile('ios/Rollwave/RollwaveClock.mm');

  expect(
    findMissingDeclarations(
      module,
      getObjcSignatures(header, 'NativeClockSpec'),
    ),
  ).toEqual([`${module.path} lacks: - (NSNumber *)getBootId`]);
});
