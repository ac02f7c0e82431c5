import type { StoreApi } from 'zustand';

import type { ListItemRecord, ListRecord, ProductSummary } from '../api';
import { ValidationError } from '../services/http.service';
import { selectRecords, type Partitions } from '../services/sync/partitions';
import type { SyncService } from '../services/sync/sync.service';
import type { IdGenerator } from '../types/adapters';
import type { ListProductsState } from './lists.products.store';

export const MAX_LIST_COUNT = 50;
const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_COUNT = 500;
export const MAX_QUANTITY = 99;

export type ItemKey = Pick<ListItemRecord, 'list_id' | 'product_id'>;

/** Each action resolves once its edit is on disk, and rejects if that fails or a rule is broken. */
export interface ListActions {
  /** Resolves to the new list's id. */
  createList(name: string): Promise<string>;
  renameList(listId: string, name: string): Promise<void>;
  deleteList(listId: string): Promise<void>;
  /** Resolves to false if the list already has the product, which is then only unchecked. */
  addItem(listId: string, product: ProductSummary): Promise<boolean>;
  setItemChecked(item: ItemKey, checked: boolean): Promise<void>;
  /** Clamps `quantity` to 1 through MAX_QUANTITY. */
  setItemQuantity(item: ItemKey, quantity: number): Promise<void>;
  /** Adds `step` to the stored quantity, so a tap counts before the previous one shows. */
  adjustItemQuantity(item: ItemKey, step: number): Promise<void>;
  removeItem(item: ItemKey): Promise<void>;
  /** Undoes `removeItem`, given the item as it was. */
  restoreItem(item: ListItemRecord): Promise<void>;
}

export function selectList(
  partitions: Partitions,
  listId: string,
): ListRecord | undefined {
  return selectRecords(partitions, 'lists').find(list => list.id === listId);
}

function selectItem(
  partitions: Partitions,
  { list_id, product_id }: ItemKey,
): ListItemRecord | undefined {
  return selectRecords(partitions, 'list_items', list_id).find(
    item => item.product_id === product_id,
  );
}

function normalizeListName(text: string): string {
  const name = text.trim();
  if (name === '' || [...name].length > MAX_LIST_NAME_LENGTH) {
    throw new ValidationError(
      'invalid_list_name',
      `name must have 1 to ${MAX_LIST_NAME_LENGTH} characters`,
    );
  }
  return name;
}

function clampQuantity(quantity: number): number {
  return Math.min(Math.max(Math.round(quantity) || 1, 1), MAX_QUANTITY);
}

function requireRoomForItem(partitions: Partitions, listId: string): void {
  if (!selectList(partitions, listId)) {
    throw new ValidationError('list_not_found', `No list has the id ${listId}`);
  }
  if (
    selectRecords(partitions, 'list_items', listId).length >= MAX_ITEM_COUNT
  ) {
    throw new ValidationError(
      'item_limit_reached',
      `A list holds at most ${MAX_ITEM_COUNT} items`,
    );
  }
}

export function createListActions(
  sync: SyncService,
  listProducts: StoreApi<ListProductsState>,
  idGenerator: IdGenerator,
): ListActions {
  function buildListChange(record: ListRecord) {
    return { kind: 'lists' as const, record, label: record.name };
  }

  function buildItemChange(record: ListItemRecord) {
    const product = listProducts.getState().products.get(record.product_id);
    return { kind: 'list_items' as const, record, label: product?.title ?? '' };
  }

  /** Does nothing if another device has deleted the list. */
  function updateList(
    listId: string,
    getValues: (time: string) => Partial<ListRecord>,
  ) {
    return sync.addEdit((partitions, time) => {
      const list = selectList(partitions, listId);
      return list
        ? buildListChange({ ...list, ...getValues(time), updated_at: time })
        : null;
    });
  }

  /** Does nothing if another device has removed the item. */
  function updateItem(
    key: ItemKey,
    getValues: (time: string, item: ListItemRecord) => Partial<ListItemRecord>,
  ) {
    return sync.addEdit((partitions, time) => {
      const item = selectItem(partitions, key);
      return item
        ? buildItemChange({
            ...item,
            ...getValues(time, item),
            updated_at: time,
          })
        : null;
    });
  }

  return {
    async createList(name) {
      const id = idGenerator.generateId();
      await sync.addEdit((partitions, time) => {
        if (selectRecords(partitions, 'lists').length >= MAX_LIST_COUNT) {
          throw new ValidationError(
            'list_limit_reached',
            `A user has at most ${MAX_LIST_COUNT} lists`,
          );
        }
        return buildListChange({
          id,
          name: normalizeListName(name),
          created_at: time,
          updated_at: time,
          deleted_at: null,
        });
      });
      return id;
    },
    renameList: (listId, name) =>
      updateList(listId, () => ({ name: normalizeListName(name) })),
    deleteList: listId => updateList(listId, time => ({ deleted_at: time })),

    async addItem(listId, product) {
      await listProducts.getState().saveProducts([product]);
      const key = { list_id: listId, product_id: product.id };
      let isNew = false;
      await sync.addEdit((partitions, time) => {
        const item = selectItem(partitions, key);
        if (item) {
          return item.checked
            ? buildItemChange({ ...item, checked: false, updated_at: time })
            : null;
        }
        requireRoomForItem(partitions, listId);
        isNew = true;
        return buildItemChange({
          ...key,
          id: idGenerator.generateId(),
          qty: 1,
          checked: false,
          added_at: time,
          updated_at: time,
          deleted_at: null,
        });
      });
      return isNew;
    },
    setItemChecked: (item, checked) => updateItem(item, () => ({ checked })),
    setItemQuantity: (item, quantity) =>
      updateItem(item, () => ({ qty: clampQuantity(quantity) })),
    adjustItemQuantity: (item, step) =>
      updateItem(item, (_, { qty }) => ({ qty: clampQuantity(qty + step) })),
    removeItem: item => updateItem(item, time => ({ deleted_at: time })),
    restoreItem: item =>
      sync.addEdit((partitions, time) => {
        if (selectItem(partitions, item)) {
          return null;
        }
        requireRoomForItem(partitions, item.list_id);
        return buildItemChange({ ...item, deleted_at: null, updated_at: time });
      }),
  };
}
