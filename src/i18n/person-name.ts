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
