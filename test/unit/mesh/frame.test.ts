import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { encodeFrame } from '../../../mesh/frame';
import { FrameCipher } from '../../../mesh/frame-cipher';
import { getRoundId } from '../../../src/domain/mesh/round-secret';

fc.configureGlobal({ seed: 1 });

const ROUND_SECRET = '0102030405ff';
const ROUND = { groupId: 'group', roundId: getRoundId(ROUND_SECRET) };
const PROOF = 'a1a2a3a4a5a6a7';
const CHUNK = 'c0c1c2c3c4c5c6c7c8c9';
const CHECK_IN = {
  kind: 'checkIn',
  ...ROUND,
  hopCount: 2,
  memberNumber: 10_000,
  generation: 3,
  timestamp: 149,
  proof: PROOF,
};
const CALL = {
  kind: 'call',
  ...ROUND,
  hopCount: 1,
  roundSecret: ROUND_SECRET,
  sessionHint: 'abcdef',
  elapsedMs: 16_000,
  pendingCount: 512,
  versionHint: 5,
  canLeadScan: true,
  isLeadIos: true,
};
const LAYOUTS = [
  ['call', CALL, `85 52577631 ${ROUND_SECRET} abcdef 10 dd`],
  ['check-in', CHECK_IN, `12 ${ROUND.roundId} 2710 03 95 ${PROOF}`],
  ['beacon', { ...CHECK_IN, roundId: null }, `12 52577631 2710 03 95 ${PROOF}`],
  [
    'stop',
    { kind: 'stop', ...ROUND, hopCount: 3, proof: PROOF },
    `23 ${ROUND.roundId} 00000000 ${PROOF}`,
  ],
  [
    'page',
    { kind: 'page', ...ROUND, hopCount: 1, index: 124, chunk: CHUNK },
    `31 ${ROUND.roundId} 7c ${CHUNK}`,
  ],
  [
    'result',
    { kind: 'result', ...ROUND, hopCount: 1, index: 252, chunk: CHUNK },
    `41 ${ROUND.roundId} fc ${CHUNK}`,
  ],
];

function createCipher({
  groupKey = '11'.repeat(16),
  openRounds = [ROUND],
} = {}) {
  const cipher = new FrameCipher(true);
  cipher.setGroups([{ groupId: ROUND.groupId, groupKey }]);
  cipher.setOpenRounds(openRounds);
  return cipher;
}

test.each(LAYOUTS)('a %s has the documented layout', (_name, frame, layout) => {
  expect(bytesToHex(encodeFrame(frame, false))).toBe(
    layout.replaceAll(' ', ''),
  );
});

test.each(LAYOUTS)(
  'a %s survives encryption and decryption',
  (_name, frame) => {
    const uuid = createCipher().encryptFrame(frame);

    expect(createCipher().decryptFrame(uuid)).toEqual({
      ...frame,
      isFromIos: true,
    });
  },
);

test("a frame under another group's key is foreign", () => {
  const uuid = createCipher({ groupKey: '22'.repeat(16) }).encryptFrame(CALL);

  expect(createCipher().decryptFrame(uuid)).toBeNull();
});

test('a check-in that was heard before its round opened decodes afterwards', () => {
  const cipher = createCipher({ openRounds: [] });
  const uuid = cipher.encryptFrame(CHECK_IN);
  expect(cipher.decryptFrame(uuid)).toBeNull();

  cipher.setOpenRounds([ROUND]);

  expect(cipher.decryptFrame(uuid)).toMatchObject(CHECK_IN);
});

test('random UUIDs and arbitrary strings decode to null', () => {
  const cipher = createCipher();

  fc.assert(
    fc.property(fc.oneof(fc.uuid(), fc.string({ unit: 'binary' })), text => {
      expect(cipher.decryptFrame(text)).toBeNull();
    }),
  );
});

test('every truncation of a frame decodes to null', () => {
  const cipher = createCipher();
  const uuid = cipher.encryptFrame(CALL);

  for (let length = 0; length < uuid.length; length += 1) {
    expect(cipher.decryptFrame(uuid.slice(0, length))).toBeNull();
  }
});
