import { deburr } from 'es-toolkit';

export interface Person {
  email: string;
  displayName: string;
}

// The lengths, 37 and 31, are coprime, so the first 1,147 full names are distinct.
const GIVEN_NAMES =
  `Amara Ben Chloe Diego Elif Farid Grace Hiro Imani Jonas Kavya Liam Mei
  Noah Olivia Pedro Quinn Rania Sofia Tariq Uma Viktor Wanjiru Xavier Yara Zoë Arjun Bianca
  Caleb Daria Emeka Freya Gabriel Hana Ivan Jia Kofi`.split(/\s+/);
const FAMILY_NAMES =
  `Okafor Carter Nguyen Alvarez Demir Haddad Kim Tanaka Mwangi Berg Rao
  Murphy Chen Fischer Rossi Santos Walker Aziz Petrova Khan Patel Novak Kamau Dubois Costa
  Müller Singh Romano Brooks Kowalski Mensah`.split(/\s+/);

/** Deterministic. Pass a distinct `emailDomain` to get distinct accounts. */
export function createPeople(
  count: number,
  emailDomain = 'rollwave.test',
): Person[] {
  return Array.from({ length: count }, (_, index) => {
    const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
    const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length];
    return {
      displayName: `${givenName} ${familyName}`,
      email: deburr(`${givenName}.${familyName}@${emailDomain}`).toLowerCase(),
    };
  });
}
