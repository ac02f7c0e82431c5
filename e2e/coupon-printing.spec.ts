import type { Page } from '@playwright/test';
import {
  BinaryBitmap,
  Code128Reader,
  DecodeHintType,
  HybridBinarizer,
  RGBLuminanceSource,
} from '@zxing/library';
import { expect, test } from './support/fixtures';

const LETTER_PAGE = { width: 816, height: 1056 };

/** Scans a screenshot of the whole page, row by row. */
async function decodeBarcode(page: Page): Promise<string> {
  const screenshot = (await page.screenshot()).toString('base64');
  const { width, height, luminances } = await page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height);
    const context = canvas.getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return {
      width: image.width,
      height: image.height,
      luminances: data.filter((_, index) => index % 4 === 1),
    };
  }, screenshot);
  const source = new RGBLuminanceSource(luminances, width, height);
  const bitmap = new BinaryBitmap(new HybridBinarizer(source));
  const hints = new Map([[DecodeHintType.TRY_HARDER, true]]);
  return new Code128Reader().decode(bitmap, hints).getText();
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
