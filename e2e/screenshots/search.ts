import type { Page } from '@playwright/test';
import { goOffline } from '../support/catalog';
import { defineScreenshots } from '../support/screenshots';

const SEARCH_PATH = '/products/search';

async function openFilterSheet(page: Page) {
  await page.goto('/app/search?q=norvik&category=laptops');
  await page.getByRole('button', { name: 'Best match' }).click();
  await page.getByText('Sort and filter').waitFor();
}

defineScreenshots('search', {
  start: async ({ page }) => {
    await page.goto('/app/search');
    await page.getByText('Browse by category').waitFor();
  },
  recent: async ({ page }) => {
    await page.goto('/app/search');
    for (const query of ['AB-12 34', 'oled tv', 'norvik air']) {
      await page.getByRole('searchbox').fill(query);
      await page.getByRole('searchbox').press('Enter');
    }
    await page.getByRole('button', { name: 'Clear text' }).click();
    await page.getByText('Recent searches').waitFor();
  },
  results: async ({ page }) => {
    await page.goto('/app/search?q=norvk&max=90000');
    await page.getByText('Showing results for').waitFor();
  },
  filters: ({ page }) => openFilterSheet(page),
  'filters-invalid': async ({ page }) => {
    await openFilterSheet(page);
    await page.getByLabel('Maximum').fill('74 95');
    await page.getByRole('button', { name: 'Show results' }).click();
    await page.getByText('Enter a price like').waitFor();
  },
  loading: async ({ page, api }) => {
    await api.stallRequests(SEARCH_PATH);
    await page.goto('/app/search?q=norvik');
    await page.getByRole('progressbar').waitFor();
  },
  empty: async ({ page }) => {
    await page.goto('/app/search?q=xylophone');
    await page.getByText('No results').waitFor();
  },
  error: async ({ page, api }) => {
    await api.failRequests(SEARCH_PATH);
    await page.goto('/app/search?q=norvik');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  offline: async ({ page }) => {
    await page.goto('/app/search');
    await page.getByRole('searchbox').waitFor();
    await goOffline(page);
    await page.getByRole('searchbox').fill('norvik');
    await page.getByText('Search needs a connection').waitFor();
  },
});
