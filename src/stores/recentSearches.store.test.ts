import { createFakeStorage } from '../../dev/fakes/storage.fake';
import { createRecentSearchesStore } from './recentSearches.store';

function addQueries(queries: string[]) {
  const store = createRecentSearchesStore(createFakeStorage());
  queries.forEach(store.getState().addQuery);
  return store.getState().queries;
}

test('a repeated query moves to the front, in any case', () => {
  expect(addQueries(['tv', 'laptop', 'TV'])).toEqual(['TV', 'laptop']);
});

test('only the newest eight queries are kept', () => {
  expect(addQueries([...'abcdefghij'])).toEqual([...'jihgfedc']);
});

test('an empty query is not kept', () => {
  expect(addQueries([''])).toEqual([]);
});
