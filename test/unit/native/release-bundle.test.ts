import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  compileWithHermes,
  findBundleErrors,
} from '../../../scripts/check-native/release-bundle';

test.each(['dev', 'test', 'functions'])(
  'detects a module from %s/',
  directory => {
    const sourcePath = path.join(directory, 'seed.ts');

    expect(findBundleErrors('', ['index.js', sourcePath])).toEqual([
      `The bundle includes ${sourcePath}`,
    ]);
  },
);

test.each(['ada@example.com', 'ada@rollwave.test'])(
  'detects the test login %s',
  email => {
    expect(findBundleErrors(`signIn("${email}")`, [])).toEqual([
      expect.stringContaining('a test login'),
    ]);
  },
);

test('detects the emulator project id', () => {
  expect(findBundleErrors('{projectId:"demo-rollwave"}', [])).toEqual([
    expect.stringContaining('the emulator project id'),
  ]);
});

test('detects a bundle that hermesc cannot compile', async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rollwave-hermes-'));
  const bundlePath = path.join(outputDirectory, 'invalid.bundle');
  writeFileSync(bundlePath, 'var count = ;');

  await expect(compileWithHermes(bundlePath)).rejects.toThrow(
    'invalid expression',
  );
  rmSync(outputDirectory, { recursive: true });
});
