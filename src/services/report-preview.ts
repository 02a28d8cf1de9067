/** A still picture of the top of a report. It runs no script and takes no touches. */
export type ReportPreviewProps = {
  html: string;
  /** The width in CSS pixels for which html is laid out. It is scaled to width. */
  documentWidth: number;
  width: number;
  height: number;
};
