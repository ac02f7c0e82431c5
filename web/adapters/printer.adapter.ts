import type { Printer } from '../../src/types/adapters';
import { openInNewTab } from './links.adapter';

const FRAME_ID = 'print-frame';

/** The frame stays until the next job, because `print` returns early in some browsers. */
function printHtml(title: string, html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title, srcdoc: html, inert: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // Firefox prints a blank page for a frame with `display: none`.
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  return new Promise(resolve => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

export const printer: Printer = {
  // A page cannot print another origin's document, so that opens for the user to print.
  printDocument: async job =>
    'url' in job ? openInNewTab(job.url) : printHtml(job.title, job.html),
};
