import axios from 'axios';
import { Platform } from 'react-native';
import NativePrint from 'react-native-print';

import type { Printer } from '../types/adapters';

type PrintSource = { html: string } | { filePath: string };

const DOWNLOAD_TIMEOUT_MS = 10_000;

/**
 * react-native-print sends a URL's bytes straight to the printer, which accepts
 * PDF, and on iOS images. Other content has to reach it as HTML.
 */
async function resolveSource(url: string): Promise<PrintSource> {
  const response = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const contentType = String(response.headers['content-type']).toLowerCase();
  const quotedUrl = `"${url.replaceAll('"', '%22')}"`;

  if (contentType.includes('html')) {
    const page = new TextDecoder().decode(response.data);
    return { html: `<!DOCTYPE html><base href=${quotedUrl}>${page}` };
  }
  if (contentType.startsWith('image/') && Platform.OS === 'android') {
    return { html: `<img src=${quotedUrl} style="max-width: 100%">` };
  }
  return { filePath: url };
}

export const printer: Printer = {
  async printDocument(job) {
    const source =
      'html' in job ? { html: job.html } : await resolveSource(job.url);
    await NativePrint.print({ ...source, jobName: job.title });
  },
};
