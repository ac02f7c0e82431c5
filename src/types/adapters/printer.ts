export type PrintJob = { title: string } & ({ url: string } | { html: string });

export interface Printer {
  /**
   * Opens the system print dialog; cancelling it is not an error. `url` may be
   * a PDF, an image or a page, and rejects when it cannot be downloaded.
   */
  printDocument(job: PrintJob): Promise<void>;
}
