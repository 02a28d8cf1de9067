import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { TripSheet } from '@/domain/trip';
import { useAction } from '@/hooks/use-action';
import type { OutgoingFile } from '@/operations/outgoing';
import type { TripPdf } from '@/operations/trip-export';
import { useServices } from '@/providers/app-context';
import { convertPointsToPixels, getPageLayout } from '@/reports/page-layout';
import type { ReportOptions } from '@/reports/report-photos';
import { renderTripReport } from '@/reports/trip-report';
import { useColors } from '@/theme/theme-context';
import { formatFileSize } from '../file-size';
import { PreviewPanel, usePreviewHeight } from './PreviewPanel';

type Props = {
  sheet: TripSheet;
  options: ReportOptions;
  query: UseQueryResult<TripPdf>;
  getPdfFile(): Promise<OutgoingFile>;
};

/** The report's first page, with the progress and then the size of the PDF. */
export function PdfPreview({ sheet, options, query, getPdfFile }: Props): ReactNode {
  const { ReportPreview, locale, printer } = useServices();
  const colors = useColors();
  const height = usePreviewHeight();
  const page = getPageLayout(locale.regionCode);
  const previewAction = useAction(
    async () => printer.previewPdf((await getPdfFile()).path),
    "Couldn't open the PDF.",
  );

  const caption = query.isFetching ? (
    <>
      <ActivityIndicator aria-hidden size="small" color={colors.muted} />
      <AppText color="muted">Making the PDF…</AppText>
    </>
  ) : (
    <>
      {query.data && <AppText color="muted">{formatFileSize(query.data.byteCount)} ·</AppText>}
      <Button label="Preview PDF" variant="text" onPress={previewAction.run} />
    </>
  );

  return (
    <PreviewPanel caption={caption}>
      <View
        accessible
        role="img"
        aria-label="First page of the report"
        style={{ backgroundColor: colors.paper, boxShadow: `0 2px 10px ${colors.shadow}` }}
      >
        <ReportPreview
          html={renderTripReport(sheet, options, { page, hasCssMargins: false })}
          documentWidth={convertPointsToPixels(page.width)}
          width={Math.round((height * page.width) / page.height)}
          height={height}
        />
      </View>
    </PreviewPanel>
  );
}
