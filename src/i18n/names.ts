const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LETTER = /\p{L}/u;

/** The first letters of the first and last words that have one. */
export function getInitials(name: string): string {
  const [first, ...rest] = name
    .split(' ')
    .flatMap(word => word.match(LETTER) ?? []);
  const [firstCharacter = ''] = name;
  return `${first ?? firstCharacter}${rest.at(-1) ?? ''}`.toUpperCase();
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Keeps the items whose name has every word of `query`, ignoring case and accents. */
export function filterByName<Item>(
  items: readonly Item[],
  query: string,
  getName: (item: Item) => string,
): readonly Item[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const name = normalizeForSearch(getName(item));
    return words.every(word => name.includes(word));
  });
}
