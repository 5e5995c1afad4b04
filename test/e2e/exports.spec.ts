import { expect, test } from './support/fixtures';
import { ADMIN, ANA, TOM } from './support/people';

// The sessions are at 08:00 in Kolkata, and the phones are in New York.
test('acceptance 8: "Export all" shares a CSV with a column per session and a Percentage column', async ({
  room,
}) => {
  await room.seedClass({
    attendees: [ANA, TOM],
    closedSessions: [[ANA, TOM], [ANA]],
  });
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();

  await admin.tapButton('Export all');

  const { fileName, rows } = await admin.system.readSharedCsv();
  expect(fileName).toMatch(/^Bio 101.*\.csv$/);
  expect(rows).toEqual([
    [
      'Name',
      '2024-05-20 08:00 Week 1',
      '2024-05-27 08:00 Week 2',
      'Percentage',
    ],
    [ANA, 'P', 'P', '100.0'],
    [TOM, 'P', 'A', '50.0'],
  ]);
});

test('"Export session" works offline and includes an unsent edit', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM], closedSessions: [[]] });
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  await admin.openSession('Week 1');
  await admin.markAttendee(TOM, 'present');

  await admin.tapButton('Export session');

  const { rows } = await admin.system.readSharedCsv();
  expect(rows).toEqual([
    ['Name', 'Status', 'Source', 'EditedAt'],
    [ANA, 'absent', 'auto', ''],
    [TOM, 'present', 'manual', expect.stringMatching(/^[\d-]{10} \d\d:\d\d$/)],
  ]);
});

test('typed names stay text in the exported file', async ({ room }) => {
  await room.seedClass();
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();
  await admin.openTab('Members');
  for (const name of ['Zoë 李明', 'O"Neil, Jr.', '=1+1']) {
    await admin.addMemberByName(name);
  }
  await admin.openTab('Stats');

  await admin.tapButton('Export all');

  const { content, rows } = await admin.system.readSharedCsv();
  expect(content).toMatch(/^\uFEFF/);
  expect(rows.map(([name]) => name)).toEqual([
    'Name',
    "'=1+1",
    'O"Neil, Jr.',
    'Zoë 李明',
  ]);
});
