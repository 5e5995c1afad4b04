import {
  checkSyntax,
  findSyntaxErrors,
} from '../../../scripts/check-native/syntax';
import { plantFault } from './plant-fault';

const KOTLIN_PATH =
  'android/app/src/main/java/app/rollwave/AdvertiserModule.kt';
const OBJC_PATH = 'ios/Rollwave/RollwaveAdvertiser.mm';
const SWIFT_PATH = 'ios/Rollwave/AppDelegate.swift';

test('accepts the native sources', async () => {
  expect(await checkSyntax()).toEqual([]);
});

test.each([
  ['an unclosed brace', KOTLIN_PATH, '{ stopSession() }', '{ stopSession()'],
  ['an unclosed parenthesis', KOTLIN_PATH, 'resolve(null)', 'resolve(null'],
  ['an unclosed brace', SWIFT_PATH, 'return true\n  }', 'return true'],
  [
    'an unclosed parenthesis',
    SWIFT_PATH,
    'customize(rootView)',
    'customize(rootView',
  ],
  ['an unclosed bracket', OBJC_PATH, '[super init]', '[super init'],
  ['a missing semicolon', OBJC_PATH, 'return self;', 'return self'],
  ['malformed C++', OBJC_PATH, 'SpecJSI>(params)', 'SpecJSI(params)'],
  ['a missing end', 'ios/Podfile', '.strip\nend', '.strip'],
  [
    'a missing semicolon',
    'ios/Rollwave.xcodeproj/project.pbxproj',
    'isa = PBXProject;',
    'isa = PBXProject',
  ],
  ['an unclosed element', 'ios/Rollwave/Info.plist', '</array>', ''],
  [
    'an unquoted attribute',
    'android/app/src/main/AndroidManifest.xml',
    '"singleTask"',
    'singleTask',
  ],
])('detects %s in %s', async (_fault, filePath, original, replacement) => {
  const file = plantFault(filePath, original, replacement);

  expect(await findSyntaxErrors(file)).toEqual([
    expect.stringContaining(file.path),
  ]);
});
