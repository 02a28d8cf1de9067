import type { StoragePath } from './file-storage';

/** In points, 72 to the inch. */
export type PageLayout = { width: number; height: number; margin: number };

export type Printer = {
  /** True when the HTML must set the margin with @page. Otherwise printToFile applies it. */
  needsCssMargins: boolean;
  /**
   * Writes a temporary PDF and returns its URI, for FileStorage.importFile.
   * It can hang, above all while another call is pending.
   */
  printToFile(html: string, page: PageLayout): Promise<string>;
  /** Shows a PDF in the system's print preview. */
  previewPdf(path: StoragePath): Promise<void>;
};
