import type { ReportPreviewProps } from '@/services/report-preview';
import type { ReactNode } from 'react';

export function BrowserReportPreview(props: ReportPreviewProps): ReactNode {
  const { html, documentWidth, width, height } = props;
  const scale = width / documentWidth;
  return (
    <div inert style={{ width, height, overflow: 'hidden' }}>
      <iframe
        title="Report preview"
        sandbox=""
        scrolling="no"
        srcDoc={html}
        width={documentWidth}
        height={height / scale}
        style={{ border: 0, transform: `scale(${scale})`, transformOrigin: 'top left' }}
      />
    </div>
  );
}
