import type { Page } from '@playwright/test';
import { getDemoDeal } from './catalog';
import type { Api } from './fixtures';

/** Opens the demo's newest deal, with `changes` applied to the server's response. */
export async function openDemoDeal(
  { page, api }: { page: Page; api: Api },
  changes: Record<string, unknown> = {},
) {
  const deal = { ...(await getDemoDeal(api)), ...changes };
  await api.stubResponse(`/deals/${deal.id}`, deal);
  await page.goto(`/app/deals/${deal.id}`);
  await page.getByRole('heading', { name: deal.title }).waitFor();
  if (deal.product_id !== null) {
    await page.getByText('Lowest total:').waitFor();
  }
}
