import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import type { PageLayout } from '@/services/printer';
import { type Html, buildHtml } from './html';
import { convertPointsToPixels } from './page-layout';
import { getReceiptLabels, type ReportOptions } from './report-photos';
import { createReportStyles } from './report-styles';
import { renderCondition } from './sections/condition';
import { renderCounters } from './sections/counters';
import { renderExpenses } from './sections/expenses';
import { renderHeader } from './sections/header';
import { renderLegs } from './sections/legs';
import { renderPhotos, type ReportImages } from './sections/photos';
import { renderTrend } from './sections/trend';

type RenderSettings = {
  page: PageLayout;
  hasCssMargins: boolean;
  /** Without images the photo pages are left out, as in the preview. */
  images?: ReportImages;
};

function renderFooter(sheet: TripSheet, options: ReportOptions): Html {
  const hasReceipts = getReceiptLabels(sheet.expenses).size > 0;
  const receiptNote = options.includesReceipts ? 'Receipts follow' : 'Receipt images not included';
  return buildHtml`<footer>
    <span>Tailsheet · Times in UTC · Not a substitute for the aircraft's maintenance records</span>
    <span>${joinDetails(`Trip ${sheet.tripNumber}`, hasReceipts && receiptNote)}</span>
  </footer>`;
}

/** Returns the HTML document that is printed as the trip's PDF. */
export function renderTripReport(
  sheet: TripSheet,
  options: ReportOptions,
  { page, hasCssMargins, images }: RenderSettings,
): string {
  const blocks = [
    renderHeader(sheet),
    ...renderLegs(sheet),
    renderCounters(sheet),
    ...renderCondition(sheet),
    ...(options.includesTrend ? renderTrend(sheet) : []),
    ...renderExpenses(sheet),
  ];
  // The last block reserves the footer's space, so that the footer is never alone on a page.
  return buildHtml`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=${convertPointsToPixels(page.width)}, minimum-scale=0.1">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <title>${sheet.aircraft.registration} trip ${sheet.tripNumber}</title>
  <style>${createReportStyles(page, hasCssMargins)}</style>
</head>
<body>
  <main>
    ${blocks.slice(0, -1)}
    <div class="block last">${blocks.slice(-1)}</div>
    ${renderFooter(sheet, options)}
  </main>
  ${images ? renderPhotos(sheet, options, images) : null}
</body>
</html>`.markup;
}
