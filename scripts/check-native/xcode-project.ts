import { existsSync } from 'node:fs';
import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';

import { findFiles, PROJECT_ROOT, readSourceFile } from './project';

export const XCODE_PROJECT_PATH = 'ios/Rollwave.xcodeproj/project.pbxproj';

interface XcodeObject {
  files?: string[];
  fileRef?: string;
  path?: string;
  sourceTree?: string;
}

/** The project's groups have no paths, so every reference is relative to ios/. */
function getBuildPhaseFilePaths(projectContent: string): string[] {
  const { objects } = parseXcodeProject(projectContent) as {
    objects: Record<string, XcodeObject>;
  };
  return Object.values(objects)
    .flatMap(buildPhase => buildPhase.files ?? [])
    .map(buildFileId => objects[objects[buildFileId]?.fileRef ?? ''])
    .filter(reference => reference?.sourceTree === '<group>')
    .map(reference => path.join(PROJECT_ROOT, 'ios', reference?.path ?? ''));
}

export function findXcodeProjectErrors(projectContent: string): string[] {
  const builtPaths = getBuildPhaseFilePaths(projectContent);
  const expectedPaths = [
    ...findFiles('ios/Rollwave/*.{mm,swift,storyboard,xcprivacy}'),
    ...findFiles('assets/fonts/*'),
  ];
  return [
    ...builtPaths
      .filter(filePath => !existsSync(filePath))
      .map(filePath => `${filePath} is in a build phase but does not exist`),
    ...expectedPaths
      .filter(filePath => !builtPaths.includes(filePath))
      .map(filePath => `${filePath} is in no build phase`),
  ];
}

export function checkXcodeProject(): string[] {
  return findXcodeProjectErrors(readSourceFile(XCODE_PROJECT_PATH).content);
}
