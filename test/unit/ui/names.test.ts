import { filterByName, getInitials } from '../../../src/i18n/names';

test.each([
  ['Ada Lovelace', 'AL'],
  ['zoë', 'Z'],
  ['Maria de la Cruz', 'MC'],
  ['李明', '李'],
  ['Sam Lee (#12)', 'SL'],
  ['🦊', '🦊'],
  ['', ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

describe('filterByName', () => {
  const names = ['Zoë Martin', 'Martin Ng', '李明'];
  const findNames = query => filterByName(names, query, name => name);

  test('ignores case, accents and surrounding spaces', () => {
    expect(findNames('  ZOE ')).toEqual(['Zoë Martin']);
  });

  test('matches words in any order', () => {
    expect(findNames('ng mart')).toEqual(['Martin Ng']);
  });

  test('matches part of a name in a script without spaces', () => {
    expect(findNames('明')).toEqual(['李明']);
  });

  test('returns the same array for a blank query', () => {
    expect(findNames(' ')).toBe(names);
  });
});
