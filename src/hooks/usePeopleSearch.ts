import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../domain/people';
import { filterByName } from '../i18n/names';
import { formatPersonName } from '../i18n/person-name';

/** `getPerson` must keep its identity between renders. */
export function usePeopleSearch<Item>(
  items: readonly Item[],
  getPerson: (item: Item) => Person,
) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () =>
      filterByName(items, query, item => formatPersonName(t, getPerson(item))),
    [items, query, getPerson, t],
  );
  return { query, setQuery, matches };
}
