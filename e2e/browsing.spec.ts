import { expect, test } from './support/fixtures';

test('a shopper goes from a deal to its offers and back', async ({ page }) => {
  await page.goto('/app/');

  await page
    .getByRole('button', { name: /^Auralis Q45/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Compare all offers/ }).click();
  await expect(page.getByTestId('offer').first()).toContainText('Lowest');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL(/\/app\/deals\//);
});

test('the search field on the feed opens Search with the keyboard focus', async ({
  page,
}) => {
  await page.goto('/app/');

  await page
    .getByRole('button', { name: 'Product name or part number' })
    .click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('scrolling loads pages until the end of the feed', async ({ page }) => {
  await page.goto('/app/');
  await page.getByText('% off').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('all caught up')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

for (const [width, columnCount] of [
  [320, 2],
  [820, 3],
  [1280, 5],
] as const) {
  test(`the feed has ${columnCount} columns at a width of ${width}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 900 });
    await page.goto('/app/');
    const addButtons = page
      .getByTestId('deal-list')
      .getByRole('button', { name: /^Add .* to a list$/ });

    await expect
      .poll(() =>
        addButtons.evaluateAll(
          elements =>
            new Set(elements.map(button => button.getBoundingClientRect().x))
              .size,
        ),
      )
      .toBe(columnCount);
  });
}
