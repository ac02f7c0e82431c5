import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { DEMO_CURATOR_EMAIL, startSignedIn } from './accounts';
import type { Api } from './fixtures';

export async function openCuratorMode(page: Page, api: Api, path = '') {
  await startSignedIn(page, api, DEMO_CURATOR_EMAIL);
  await page.goto(`/app/curator${path}`);
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Makes both file pickers return this file. */
export function selectFile(page: Page, name: string, content: Buffer) {
  return page.evaluate(
    file => {
      lowtagFakes.imagePicker.selectedFile = file;
      lowtagFakes.documentPicker.selectedFile = file;
    },
    {
      name,
      mimeType: 'application/octet-stream',
      base64: content.toString('base64'),
    },
  );
}

export function createImage(): Promise<Buffer> {
  return sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
}
