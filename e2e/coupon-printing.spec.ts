import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { expect, test } from './support/fixtures';

const LETTER_PAGE = { width: 816, height: 1056 };

// Without this, the library downloads its binary from a CDN.
const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer },
});

async function decodeBarcode(page: Page): Promise<string | undefined> {
  const [barcode] = await readBarcodes(await page.screenshot(), {
    formats: ['Code128'],
  });
  return barcode?.text;
}

for (const code of ['BAY20', '4410-0050', '99304417']) {
  test(`the printed barcode of ${code} decodes from a rendering of the page`, async ({
    page,
    api,
  }) => {
    const { items } = await api.getJson(`/coupons?q=${code}`);
    await page.goto('/app/coupons');
    await page.getByRole('searchbox').last().fill(code);
    await page.getByRole('button', { name: items[0].description }).click();
    await page.getByRole('button', { name: 'Print', exact: true }).click();
    const job = await page.waitForFunction(() => lowtagFakes.printer.jobs[0]);

    const printPage = await page.context().newPage();
    await printPage.setViewportSize(LETTER_PAGE);
    await printPage.emulateMedia({ media: 'print' });
    await printPage.setContent((await job.jsonValue()).html);

    expect(await decodeBarcode(printPage)).toBe(code);
  });
}
