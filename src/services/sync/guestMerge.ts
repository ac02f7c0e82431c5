import { mergeGuestLists } from '../../api';
import { getKind, type RequestOptions } from './kinds';
import { selectRecords, type Partitions } from './partitions';
import type { Edit } from './replica';

/** Five full lists stay below the server's limit on the size of a request. */
const LISTS_PER_REQUEST = 5;

/** Sends the guest's lists and returns the ids of those that the server merged. */
export async function sendGuestLists(
  guestView: Partitions,
  options: RequestOptions,
): Promise<Set<string>> {
  const lists = selectRecords(guestView, 'lists').map(list => ({
    ...list,
    items: [...selectRecords(guestView, 'list_items', list.id)],
  }));
  const mergedIds = new Set(lists.map(list => list.id));
  for (let index = 0; index < lists.length; index += LISTS_PER_REQUEST) {
    const { data } = await mergeGuestLists({
      ...options,
      body: { items: lists.slice(index, index + LISTS_PER_REQUEST) },
    });
    data.unmerged_list_ids.forEach(id => mergedIds.delete(id));
  }
  return mergedIds;
}

/** Returns the edits of these lists and of their items. */
export function filterEditsByList(
  edits: readonly Edit[],
  listIds: ReadonlySet<string>,
): Edit[] {
  return edits.filter(({ kind, record }) => {
    const { getKey, getListId = getKey } = getKind(kind);
    return listIds.has(getListId(record));
  });
}
