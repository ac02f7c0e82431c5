import { mergeGuestLists } from '../../api';
import type { RequestOptions } from './kinds';
import { selectRecords, type Partitions } from './partitions';

/** Five full lists stay below the server's limit on the size of a request. */
const LISTS_PER_REQUEST = 5;

export interface MergeResult {
  /** The guest lists that the server has, and the device no longer needs. */
  acknowledgedIds: string[];
  /** The account's list that holds each guest list, by the guest list's id. */
  accountListIds: Record<string, string>;
}

export async function sendGuestLists(
  guestView: Partitions,
  options: RequestOptions,
): Promise<MergeResult> {
  const lists = selectRecords(guestView, 'lists').map(list => ({
    ...list,
    items: [...selectRecords(guestView, 'list_items', list.id)],
  }));
  const acknowledgedIds = new Set(lists.map(list => list.id));
  const accountListIds = {};
  for (let index = 0; index < lists.length; index += LISTS_PER_REQUEST) {
    const { data } = await mergeGuestLists({
      ...options,
      body: { items: lists.slice(index, index + LISTS_PER_REQUEST) },
    });
    data.unmerged_list_ids.forEach(id => acknowledgedIds.delete(id));
    Object.assign(accountListIds, data.account_list_ids);
  }
  return { acknowledgedIds: [...acknowledgedIds], accountListIds };
}
