import type { TFunction } from 'i18next';
import type { CsvFile } from '../../device/device';
import { listSessionRows } from '../../domain/attendance/session-rows';
import { getRecord } from '../../domain/attendance/sheet';
import type { GroupStatistics } from '../../domain/attendance/statistics';
import { formatCsv } from '../../domain/export/csv';
import { createCsvFileName } from '../../domain/export/file-name';
import type { GroupState } from '../../domain/group-state';
import type { Group, Membership, Session } from '../../domain/models';
import { flagNameCollisions } from '../../domain/people';
import { formatSortableTime } from '../../domain/zoned-time';
import { formatPersonName } from '../../i18n/person-name';
import { listPeople } from '../../redux/selectors/group-selectors';

const STATUS_LETTERS = { present: 'P', absent: 'A' } as const;

/** Numbers are added only to names that collide within the file. */
function formatNames(t: TFunction, members: readonly Membership[]): string[] {
  return flagNameCollisions(members).map(person => {
    const name = formatPersonName(t, person);
    const isFormer = !person.active && person.kind !== 'deletedAccount';
    return isFormer ? t('csv.formerMember', { name }) : name;
  });
}

export function createSessionFile(
  t: TFunction,
  { group, memberships, sheets }: GroupState,
  session: Session,
): CsvFile {
  const sheet = sheets[session.id];
  const rows = listSessionRows(listPeople(memberships), session, sheet);
  const names = formatNames(
    t,
    rows.map(({ person }) => person),
  );
  const lines = rows.map(({ person, status, source }, index) => {
    const editedAt = sheet && getRecord(sheet, person)?.editedAt;
    return [
      names[index] ?? '',
      status ?? '',
      source ?? '',
      editedAt ? formatSortableTime(editedAt, session.timeZone) : '',
    ];
  });
  const header = [
    t('csv.name'),
    t('csv.status'),
    t('csv.source'),
    t('csv.editedAt'),
  ];
  const time = formatSortableTime(session.scheduledAt, session.timeZone);
  return {
    fileName: createCsvFileName([
      group.name,
      time.replace(':', ''),
      session.title,
    ]),
    content: formatCsv([header, ...lines]),
  };
}

export function createGroupFile(
  t: TFunction,
  group: Group,
  { sessions, members }: GroupStatistics<Membership>,
): CsvFile {
  const sessionColumns = sessions.map(
    ({ session }) =>
      `${formatSortableTime(session.scheduledAt, session.timeZone)} ${session.title}`,
  );
  const names = formatNames(
    t,
    members.map(({ member }) => member),
  );
  const lines = members.map(({ statuses, rate }, index) => [
    names[index] ?? '',
    ...statuses.map(status => (status ? STATUS_LETTERS[status] : '')),
    rate?.toFixed(1) ?? '',
  ]);
  const header = [
    t('csv.name'),
    ...numberDuplicates(sessionColumns),
    t('csv.percentage'),
  ];
  return {
    fileName: createCsvFileName([group.name, t('csv.allSessions')]),
    content: formatCsv([header, ...lines]),
  };
}

/** Two "Count now" sessions can share both their minute and their title. */
function numberDuplicates(labels: readonly string[]): string[] {
  const counts = new Map<string, number>();
  return labels.map(label => {
    const count = (counts.get(label) ?? 0) + 1;
    counts.set(label, count);
    return count === 1 ? label : `${label} (${count})`;
  });
}
