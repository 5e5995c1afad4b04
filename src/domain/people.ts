import type { Membership } from './models';

export interface Person extends Membership {
  /** True if the member number is needed to tell this name from another. */
  hasNameCollision: boolean;
}

function getNameKey({ kind, displayName }: Membership): string {
  return displayName === '' ? kind : `name:${displayName.toLowerCase()}`;
}

/** Members without a name sort last. */
export function sortByName(memberships: readonly Membership[]): Membership[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...memberships].sort(
    (a, b) =>
      Number(a.displayName === '') - Number(b.displayName === '') ||
      collator.compare(a.displayName, b.displayName) ||
      a.memberNumber - b.memberNumber,
  );
}

export function flagNameCollisions(
  memberships: readonly Membership[],
): Person[] {
  const nameCounts = new Map<string, number>();
  for (const key of memberships.map(getNameKey)) {
    nameCounts.set(key, (nameCounts.get(key) ?? 0) + 1);
  }
  return memberships.map(membership => ({
    ...membership,
    hasNameCollision: nameCounts.get(getNameKey(membership)) !== 1,
  }));
}
