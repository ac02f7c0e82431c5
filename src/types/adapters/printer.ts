export type PrintJob = { title: string } & ({ url: string } | { html: string });

export interface Printer {
  /** Opens the system print dialog. Cancelling it is not an error. */
  printDocument(job: PrintJob): Promise<void>;
}
