import type { Page } from '@playwright/test';
import { pressButton, startSignedIn } from '../support/accounts';
import { addFeedDeals, startWithLists, waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

async function openSaved(page: Page, segment: string, expectedText: string) {
  await page.goto(`/app/saved?segment=${segment}`);
  await waitForText(page, expectedText);
}

async function saveSearch(page: Page, query: string) {
  await page.goto(`/app/search?${query}`);
  await pressButton(page, 'Save search');
  await waitForText(page, 'Search saved');
}

defineScreenshots('saved', {
  'lists-empty': ({ page }) => openSaved(page, 'lists', 'No lists yet'),
  lists: async ({ page }) => {
    await addFeedDeals(page, 'Laptop upgrade', 4);
    await openSaved(page, 'lists', '1 list');
    await pressButton(page, 'New list');
    await page.getByLabel('List name').fill('Birthday gifts');
    await pressButton(page, 'Create list');
    await waitForText(page, '2 lists');
  },
  'list-limit': async ({ page, api }) => {
    await startWithLists(page, api, 50);
    await openSaved(page, 'lists', 'You have 50 lists');
  },
  'unmerged-list': async ({ page, api }) => {
    await addFeedDeals(page, 'Laptop upgrade', 1);
    await startWithLists(page, api, 50);
    await openSaved(page, 'lists', 'wasn’t added to your account');
  },
  'invalid-name': async ({ page }) => {
    await openSaved(page, 'lists', 'No lists yet');
    await pressButton(page, 'Create a list');
    await pressButton(page, 'Create list');
    await waitForText(page, '1 to 60 characters');
  },
  'delete-list': async ({ page }) => {
    await addFeedDeals(page, 'Laptop upgrade', 1);
    await openSaved(page, 'lists', '1 list');
    await pressButton(page, 'Options for Laptop upgrade');
    await pressButton(page, 'Delete list');
    await waitForText(page, 'gone for good');
  },
  loading: async ({ page, api }) => {
    await api.stallRequests('/sync');
    await startSignedIn(page, api);
    await page.goto('/app/saved');
    await page.getByRole('progressbar').waitFor();
  },
  error: async ({ page, api }) => {
    await api.failRequests('/sync');
    await startSignedIn(page, api);
    await openSaved(page, 'lists', 'Retry');
  },
  'searches-guest': ({ page }) =>
    openSaved(page, 'searches', 'Keep your searches'),
  'searches-empty': async ({ page, api }) => {
    await startSignedIn(page, api);
    await openSaved(page, 'searches', 'No saved searches yet');
  },
  'search-confirmed': async ({ page, api }) => {
    await startSignedIn(page, api);
    await saveSearch(page, 'q=norvk&max=90000');
  },
  searches: async ({ page, api }) => {
    await startSignedIn(page, api);
    await saveSearch(page, 'category=tvs&sort=lowest_price');
    await saveSearch(page, 'q=headphones');
    await saveSearch(page, 'q=norvik&category=laptops&max=90000');
    await openSaved(page, 'searches', 'Under $900');
  },
});
