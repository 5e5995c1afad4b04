import type { TFunction } from 'i18next';
import type { Person } from '../domain/people';

export function formatPersonName(t: TFunction, person: Person): string {
  const { kind, displayName, memberNumber } = person;
  const isNameless = kind === 'deletedAccount' || kind === 'unknown';
  const name = isNameless ? t(`person.${kind}`) : displayName;
  return person.hasNameCollision
    ? t('person.numbered', { name, memberNumber })
    : name;
}

/** What a list says under the name of someone who is not an ordinary member. */
export function formatPersonNote(
  t: TFunction,
  { active, kind }: Person,
): string | null {
  if (!active) {
    return kind === 'deletedAccount' ? null : t('members.former');
  }
  return kind === 'nameOnly' ? t('members.noPhone') : null;
}
