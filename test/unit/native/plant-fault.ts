import { readSourceFile } from '../../../scripts/check-native/project';

/** Returns an in-memory copy of a project file with the first `original` replaced. */
export function plantFault(
  filePath: string,
  original: string,
  replacement: string,
) {
  const file = readSourceFile(filePath);
  if (!file.content.includes(original)) {
    throw new Error(`${filePath} does not contain ${JSON.stringify(original)}`);
  }
  return { ...file, content: file.content.replace(original, replacement) };
}
