import indexFile from '../../../firestore.indexes.json';
import { QUERIES } from '../../../src/services/backend/queries';

// The emulator runs any query, so only this test notices a missing index.
const filterQueries = Object.entries(QUERIES)
  .map(([name, createQuery]) => [name, createQuery('id', 0, 'id')])
  .filter(([, query]) => 'equalFields' in query);

test.each(
  filterQueries.filter(([, query]) => query.updatedAfter !== undefined),
)(
  'the cursor query %s has its composite index',
  (_name, { collection, equalFields }) => {
    const indexedFields = indexFile.indexes
      .filter(({ collectionGroup }) => collectionGroup === collection)
      .map(({ fields }) => fields.map(({ fieldPath }) => fieldPath));

    expect(indexedFields).toContainEqual([
      ...Object.keys(equalFields),
      'updatedAt',
    ]);
  },
);

test.each(filterQueries)(
  'the query %s filters on no unindexed field',
  (_name, { collection, equalFields }) => {
    const unindexedFields = indexFile.fieldOverrides
      .filter(
        ({ collectionGroup, indexes }) =>
          collectionGroup === collection && indexes.length === 0,
      )
      .map(({ fieldPath }) => fieldPath);

    expect(
      unindexedFields.filter(field => field === '*' || field in equalFields),
    ).toEqual([]);
  },
);
