// Every check of the native projects that needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './autolinking';
import { checkCodegen } from './codegen';
import { checkLocation } from './location';
import { checkReleaseBundle } from './release-bundle';
import { checkSyntax } from './syntax';
import { checkXcodeProject } from './xcode-project';

/** Returns one message per error. */
type Check = (outputDirectory: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  'native source syntax': checkSyntax,
  'no location permission': checkLocation,
  'Xcode project references': checkXcodeProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'Android release bundle': directory =>
    checkReleaseBundle('android', directory),
  'iOS release bundle': directory => checkReleaseBundle('ios', directory),
};

async function runCheck(check: Check): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rollwave-native-'));
  try {
    return await check(outputDirectory);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

async function main() {
  for (const [checkName, check] of Object.entries(CHECKS)) {
    const errors = await runCheck(check);
    console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
    for (const error of errors) {
      console.error(`  ${error}`);
      process.exitCode = 1;
    }
  }
}

main();
