import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { createI18n } from '../../../src/i18n/create-i18n';
import {
  createGroupFile,
  createSessionFile,
} from '../../../src/services/export/attendance-files';
import { GroupFixture } from '../../support/group-fixture';

const { t } = createI18n();
let group;

beforeEach(() => {
  group = new GroupFixture();
});

const exportGroup = () =>
  createGroupFile(t, group.state.group, group.getStatistics());
const exportSession = sessionId =>
  createSessionFile(t, group.state, group.state.sessions[sessionId]);
const parseFile = ({ content }) => parse(Buffer.from(content), { bom: true });
const readGroupRows = () => parseFile(exportGroup()).slice(1);
const readNames = () => readGroupRows().map(([name]) => name);
const readSessionColumns = () => parseFile(exportGroup())[0].slice(1, -1);

function captureAt(isoTime, timeZone) {
  group.capture(
    [],
    group.createSession({ scheduledAt: Date.parse(isoTime), timeZone }),
  );
}

test('a session file has the columns Name, Status, Source and EditedAt', () => {
  const [ann, ben] = ['Ann', 'Ben', 'Cy'].map(name => group.join(name));
  const sessionId = group.capture([ann]);
  group.now = Date.parse('2027-05-20T08:03Z');
  group.setStatus(sessionId, ben, 'present', { stepMs: 0 });

  expect(parseFile(exportSession(sessionId))).toEqual([
    ['Name', 'Status', 'Source', 'EditedAt'],
    ['Ann', 'present', 'auto', ''],
    ['Ben', 'present', 'manual', '2027-05-20 08:03'],
    ['Cy', 'absent', 'auto', ''],
  ]);
});

test('the cells before a member joined are blank', () => {
  range(4).forEach(() => group.capture([]));
  const ann = group.join('Ann');
  range(5).forEach(() => group.capture([ann]));
  group.capture([]);

  expect(readGroupRows()).toEqual([
    ['Ann', '', '', '', '', 'P', 'P', 'P', 'P', 'P', 'A', '83.3'],
  ]);
});

test('the percentage is blank before the first closed session', () => {
  group.join('Ann');

  expect(exportGroup().content).toBe('\ufeffName,Percentage\r\nAnn,\r\n');
});

describe('names', () => {
  test('a removed member is marked as a former member', () => {
    const ann = group.join('Ann');
    group.capture([ann]);
    group.run({ type: 'removeMember', userId: ann });

    expect(readGroupRows()).toEqual([['Ann (former member)', 'P', '100.0']]);
  });

  test('a member who rejoins has one row with the old records', () => {
    const ann = group.join('Ann');
    group.capture([ann]);
    group.run({ type: 'removeMember', userId: ann });
    group.capture([]);
    group.rejoin(ann);
    group.capture([]);

    expect(readGroupRows()).toEqual([['Ann', 'P', '', 'A', '50.0']]);
  });

  test('a promoted attendee keeps their row', () => {
    const ann = group.join('Ann');
    group.capture([ann]);
    group.run({ type: 'setRole', userId: ann, role: 'admin' });

    expect(readGroupRows()).toEqual([['Ann', 'P', '100.0']]);
  });

  test('only colliding names get a member number', () => {
    ['Sam Lee', 'Ann', 'Sam Lee'].forEach(name => group.join(name));

    expect(readNames()).toEqual(['Ann', 'Sam Lee #2', 'Sam Lee #4']);
  });

  test.each([
    [['Ann'], ['Deleted user']],
    [
      ['Ann', 'Ben'],
      ['Deleted user #2', 'Deleted user #3'],
    ],
  ])('deleted accounts %j become %j', (names, expectedNames) => {
    const userIds = names.map(name => group.join(name));
    group.capture(userIds);
    userIds.forEach(userId => group.deleteAccount(userId));

    expect(readNames()).toEqual(expectedNames);
  });

  test.each(['Zoë', '李明', 'O"Neil, Jr.', 'a;=1', '{{name}} $t(csv.name)'])(
    '%s stays intact',
    name => {
      const userId = group.join(name);
      group.capture([userId]);
      group.run({ type: 'removeMember', userId });

      expect(readNames()).toEqual([`${name} (former member)`]);
    },
  );

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('%s stays text', name => {
    group.join(name);

    expect(readNames()).toEqual([`'${name}`]);
  });
});

describe('session columns', () => {
  test('a title that looks like a formula follows the date', () => {
    group.capture([], group.createSession({ title: '=1+1', scheduledAt: 0 }));

    expect(readSessionColumns()).toEqual(['1970-01-01 00:00 =1+1']);
  });

  test('six sessions with one title are distinct and in time order', () => {
    ['03T09', '01T14', '02T09', '01T09', '02T09', '04T09'].forEach(dayAndHour =>
      captureAt(`2027-01-${dayAndHour}:00Z`, 'UTC'),
    );

    expect(readSessionColumns()).toEqual([
      '2027-01-01 09:00 Lecture',
      '2027-01-01 14:00 Lecture',
      '2027-01-02 09:00 Lecture',
      '2027-01-02 09:00 Lecture (2)',
      '2027-01-03 09:00 Lecture',
      '2027-01-04 09:00 Lecture',
    ]);
  });

  test('a session keeps its time zone', () => {
    captureAt('2027-05-20T08:00+05:30', 'Asia/Kolkata');

    expect(readSessionColumns()).toEqual(['2027-05-20 08:00 Lecture']);
  });

  test('09:00 stays 09:00 on either side of a clock change', () => {
    captureAt('2027-03-13T09:00-05:00', 'America/New_York');
    captureAt('2027-03-15T09:00-04:00', 'America/New_York');

    expect(readSessionColumns()).toEqual([
      '2027-03-13 09:00 Lecture',
      '2027-03-15 09:00 Lecture',
    ]);
  });
});

describe('file names', () => {
  test.each([
    ['Bio/Chem: 1', 'Bio Chem 1 - All sessions.csv'],
    ['../..', 'All sessions.csv'],
    ['生物 #2 100%', '生物 2 100 - All sessions.csv'],
  ])('the group %s exports as %s', (name, expectedFileName) => {
    group.state.group.name = name;

    expect(exportGroup().fileName).toBe(expectedFileName);
  });

  test('the longest names fit in 255 bytes', () => {
    group.state.group.name = '😀'.repeat(80);
    const sessionId = group.createSession({ title: '李'.repeat(80) });

    expect(
      Buffer.byteLength(exportSession(sessionId).fileName),
    ).toBeLessThanOrEqual(255);
  });
});
