import path from 'node:path';

import {
  findFiles,
  PROJECT_ROOT,
  readSourceFile,
  runReactNativeCli,
} from './project';

interface Lockfile {
  packages: Record<string, { dev?: boolean }>;
}

export interface LinkedPackage {
  root: string;
  platforms: Record<'android' | 'ios', object | null>;
}

/** Every production package with native code, direct or transitive, except React Native. */
export function findNativePackageDirectories(): string[] {
  const lockfile: Lockfile = JSON.parse(
    readSourceFile('package-lock.json').content,
  );
  return Object.entries(lockfile.packages)
    .filter(([key, { dev }]) => !dev && key !== 'node_modules/react-native')
    .map(([key]) => path.join(PROJECT_ROOT, key))
    .filter(directory => findFiles('*.podspec', directory).length > 0);
}

export function findAutolinkingErrors(
  nativePackageDirectories: string[],
  linkedPackages: LinkedPackage[],
): string[] {
  const linkedDirectories = linkedPackages
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ root }) => root);
  return nativePackageDirectories
    .filter(directory => !linkedDirectories.includes(directory))
    .map(
      directory =>
        `${directory} is not autolinked on both platforms; only direct dependencies are`,
    );
}

export async function checkAutolinking(): Promise<string[]> {
  const config: { dependencies: Record<string, LinkedPackage> } = JSON.parse(
    await runReactNativeCli(['config']),
  );
  return findAutolinkingErrors(
    findNativePackageDirectories(),
    Object.values(config.dependencies),
  );
}
