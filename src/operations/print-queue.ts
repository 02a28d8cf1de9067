import type { PageLayout, Printer } from '@/services/printer';

type PrintJob = { html: string; page: PageLayout; timeoutMs: number; signal?: AbortSignal };

const lastJobs = new WeakMap<Printer, Promise<unknown>>();

function printWithTimeout(printer: Printer, job: PrintJob): Promise<string> {
  return new Promise((resolve, reject) => {
    if (job.signal?.aborted) throw new Error('The print job was aborted before it started');
    const timer = setTimeout(
      () => reject(new Error(`printToFile timed out after ${job.timeoutMs} ms`)),
      job.timeoutMs,
    );
    printer
      .printToFile(job.html, job.page)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Prints one job at a time, since concurrent ones can hang. Resolves with the PDF's URI. */
export function enqueuePrintJob(printer: Printer, job: PrintJob): Promise<string> {
  const lastJob = lastJobs.get(printer) ?? Promise.resolve();
  const result = lastJob.then(() => printWithTimeout(printer, job));
  lastJobs.set(
    printer,
    result.catch(() => undefined),
  );
  return result;
}
