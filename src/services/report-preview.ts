// NOT_BUILT
export type ReportPreviewProps = { html: string };
