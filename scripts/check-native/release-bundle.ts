import path from 'node:path';

import { transform } from 'esbuild';

import {
  PROJECT_ROOT,
  readSourceFile,
  runCommand,
  runReactNativeCli,
} from './project';

const SHIPPED_ROOTS = [
  'app.json',
  'assets',
  'index.js',
  'mesh',
  'native',
  'node_modules',
  'src',
];

const FORBIDDEN_CONTENT = [
  { description: 'the emulator project id', pattern: /demo-rollwave/ },
  {
    // Test logins use the domains that RFC 2606 reserves.
    description: 'a test login',
    pattern: /\w@(example\.(com|net|org)|[a-z0-9.-]+\.(test|example))\b/,
  },
];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** `sourcePaths` are relative to the project root. */
export function findBundleErrors(
  code: string,
  sourcePaths: string[],
): string[] {
  const sourceErrors = sourcePaths
    .filter(
      sourcePath => !SHIPPED_ROOTS.includes(sourcePath.split(path.sep)[0]!),
    )
    .map(sourcePath => `The bundle includes ${sourcePath}`);
  const contentErrors = FORBIDDEN_CONTENT.flatMap(
    ({ description, pattern }) => {
      const match = pattern.exec(code);
      return match ? [`The bundle contains ${description}: ${match[0]}`] : [];
    },
  );
  return [...sourceErrors, ...contentErrors];
}

export async function compileWithHermes(bundlePath: string): Promise<void> {
  const hermescPath = path.join(
    PROJECT_ROOT,
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  await runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

export async function checkReleaseBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): Promise<string[]> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a release build for Hermes. hermesc is far slower on minified input.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await compileWithHermes(bundlePath);

  const sourceMap: { sources: string[] } = JSON.parse(
    readSourceFile(sourceMapPath).content,
  );
  // Metro's virtual modules, such as `__prelude__`, have relative paths.
  const sourcePaths = sourceMap.sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(PROJECT_ROOT, source));
  // Strips comments, which hermesc also drops. Firebase's contain sample addresses.
  const { code } = await transform(readSourceFile(bundlePath).content, {
    minifyWhitespace: true,
    legalComments: 'none',
  });
  return findBundleErrors(code, sourcePaths);
}
