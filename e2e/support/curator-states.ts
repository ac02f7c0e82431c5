import type { Page } from '@playwright/test';
import { getDemoDeal } from './catalog';
import { openCuratorMode } from './curator';
import type { Api } from './fixtures';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
export const SUMMARY = {
  draft_count: 3,
  flagged_deal_count: 1,
  price_review_count: 2,
  report_count: 0,
};

export const getPastTime = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const toPage = (items: object[]) => ({
  items: items.map((item, index) => ({ ...item, id: `record-${index}` })),
  next_cursor: null,
});

/** Returns a demo deal in the curator's shape. The demo has no drafts. */
export async function buildDeal(api: Api, changes: object = {}) {
  const deal = await getDemoDeal(api);
  const details = {
    version: 1,
    store_name: deal.store.name,
    created_at: getPastTime(4),
  };
  return {
    ...deal,
    ...details,
    state: 'draft',
    source_site: 'Dealwire',
    published_at: null,
    ...changes,
  };
}

/** Returns the state that opens `path` and waits for `text`. */
export function openAndWait(path: string, text: string | RegExp) {
  return async ({ page, api }: { page: Page; api: Api }) => {
    await openCuratorMode(page, api, path);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  };
}
