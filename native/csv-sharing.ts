import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { CsvFile } from '../src/device/device';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/**
 * Runs at launch and before each export, never right after one: on Android the
 * receiving app reads the file after `Share.open` has resolved.
 */
export async function removeExportedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

export async function shareCsv({ fileName, content }: CsvFile): Promise<void> {
  await removeExportedFiles();
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(`${EXPORT_DIRECTORY}/${fileName}`, content, 'utf8');
  await Share.open({
    url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`,
    type: 'text/csv',
    failOnCancel: false,
  });
}
