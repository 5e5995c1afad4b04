import fc from 'fast-check';
import { MAX_MEMBER_NUMBER } from '../../../src/domain/limits';
import {
  PartialResult,
  splitSealedResult,
} from '../../../src/domain/mesh/partial-result';
import {
  hasValidSeal,
  parseSealedResult,
  sealResult,
} from '../../../src/domain/mesh/sealed-result';
import { ABSENT, PRESENT } from './test-site';

fc.configureGlobal({ seed: 1 });

const ADMIN_SECRET = 'ab'.repeat(32);
const RESULT = {
  sessionId: '0123456789abcdef',
  roundId: 'a1b2c3d4',
  startedAt: 1_800_000_000_000,
  durationMs: 40_000,
  leadNumber: 1,
  marks: [ABSENT, PRESENT, ABSENT],
};
const FIRST_MARK_CHUNK_INDEX = 3;

const marksArbitrary = fc.array(
  fc.record({
    status: fc.constantFrom('present', 'absent'),
    source: fc.constantFrom('auto', 'manual'),
  }),
  { maxLength: 200, size: 'max' },
);

function createSealedResult(overrides = {}) {
  return sealResult({ ...RESULT, ...overrides }, ADMIN_SECRET);
}

test('any marks survive sealing and parsing', () => {
  fc.assert(
    fc.property(marksArbitrary, marks => {
      const parsed = parseSealedResult(createSealedResult({ marks }));

      expect(parsed).toEqual({ ...RESULT, marks });
    }),
  );
});

test('the start is rounded down and the duration up', () => {
  const sealedResult = createSealedResult({
    startedAt: RESULT.startedAt + 999,
    durationMs: 39_001,
  });

  expect(parseSealedResult(sealedResult)).toEqual(RESULT);
});

test('the seal is valid only under the secret that made it', () => {
  expect(hasValidSeal(createSealedResult(), ADMIN_SECRET)).toBe(true);
  expect(hasValidSeal(createSealedResult(), 'cd'.repeat(32))).toBe(false);
});

test('changing any digit breaks the seal', () => {
  const digits = [...createSealedResult()];

  digits.forEach((digit, index) => {
    const altered = digits.with(index, digit === '0' ? '1' : '0').join('');

    expect(hasValidSeal(altered, ADMIN_SECRET)).toBe(false);
  });
});

test.each([
  ['an empty string', ''],
  ['an odd length', createSealedResult().slice(0, -1)],
  ['a missing byte', createSealedResult().slice(0, -2)],
  ['an extra byte', `${createSealedResult()}00`],
  ['a non-hexadecimal digit', `${createSealedResult().slice(0, -1)}z`],
  ['an unknown version', `02${createSealedResult().slice(2)}`],
  ['a duration past the window', createSealedResult({ durationMs: 151_000 })],
])('%s is malformed', (_name, sealedResult) => {
  expect(parseSealedResult(sealedResult)).toBeNull();
  expect(hasValidSeal(sealedResult, ADMIN_SECRET)).toBe(false);
});

test('the largest result fits the one-byte chunk index', () => {
  const marks = Array(MAX_MEMBER_NUMBER).fill(PRESENT);

  const chunks = splitSealedResult(createSealedResult({ marks }));

  expect(chunks.length).toBeLessThanOrEqual(256);
});

describe('PartialResult', () => {
  function receiveChunks(indexes, sealedResult = createSealedResult()) {
    const chunks = splitSealedResult(sealedResult);
    const partialResult = new PartialResult();
    indexes.forEach(index => partialResult.addChunk(index, chunks[index]));
    return partialResult;
  }

  test('reassembles chunks that arrive out of order', () => {
    expect(receiveChunks([3, 1, 0, 2]).getSealedResult()).toBe(
      createSealedResult(),
    );
  });

  test('has no result while a chunk is missing', () => {
    expect(receiveChunks([0, 1, 3]).getSealedResult()).toBeNull();
  });

  test("gives Present from the member's chunk alone", () => {
    expect(receiveChunks([FIRST_MARK_CHUNK_INDEX]).getMark(2)).toEqual(PRESENT);
  });

  test('gives an automatic Absent only with the roster size', () => {
    expect(receiveChunks([FIRST_MARK_CHUNK_INDEX]).getMark(3)).toBeNull();
    expect(receiveChunks([FIRST_MARK_CHUNK_INDEX, 0]).getMark(3)).toEqual(
      ABSENT,
    );
  });

  test('gives each member their mark, and none past the end', () => {
    fc.assert(
      fc.property(marksArbitrary, marks => {
        const sealedResult = createSealedResult({ marks });
        const indexes = [...splitSealedResult(sealedResult).keys()];

        const partialResult = receiveChunks(indexes, sealedResult);

        const expected = [...marks, null];
        expect(
          expected.map((_, index) => partialResult.getMark(index + 1)),
        ).toEqual(expected);
      }),
    );
  });
});
