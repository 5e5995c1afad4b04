import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { globSync } from 'fast-glob';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const GENERATED_DIRECTORIES = ['**/build/**', '**/Pods/**', '**/.cxx/**'];

export interface SourceFile {
  /** Relative to the project root. */
  path: string;
  content: string;
}

export function findFiles(pattern: string, directory = PROJECT_ROOT): string[] {
  return globSync(pattern, { cwd: directory, ignore: GENERATED_DIRECTORIES })
    .sort()
    .map(match => path.join(directory, match));
}

export function readSourceFile(filePath: string): SourceFile {
  const absolutePath = path.resolve(PROJECT_ROOT, filePath);
  return {
    path: path.relative(PROJECT_ROOT, absolutePath),
    content: readFileSync(absolutePath, 'utf8'),
  };
}

/** Resolves to stdout. Rejects, with stderr in the message, on a non-zero exit code. */
export async function runCommand(
  executablePath: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd: PROJECT_ROOT,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}
