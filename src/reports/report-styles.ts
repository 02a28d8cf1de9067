import type { PageLayout } from '@/services/printer';
import { Html } from './html';
import { convertPointsToPixels } from './page-layout';

const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Arial, sans-serif";
const MUTED_COLOR = '#566579';

/** WebKit may fit only 15/16 as many CSS pixels on a page as Chromium does. */
const SAFE_HEIGHT_RATIO = 0.93;

const CONTENT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #FFFFFF; -webkit-text-size-adjust: none; }
body { color: #111827; font: 11px/1.4 ${FONT_FAMILY}; overflow-wrap: anywhere;
  text-rendering: geometricPrecision; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
main { position: relative; }
.block, tbody, .pair { break-inside: avoid; page-break-inside: avoid; }
.muted { color: ${MUTED_COLOR}; }
.alert { color: #B91C1C; }
.label, thead th { color: ${MUTED_COLOR}; font-size: 8.5px; font-weight: 700;
  letter-spacing: 0.05em; text-transform: uppercase; }

header { display: flex; align-items: flex-end; justify-content: space-between; gap: 24px;
  padding-bottom: 10px; border-bottom: 3px solid #3D62D9; }
h1 { font-size: 27px; font-weight: 800; letter-spacing: -0.03em; line-height: 1.25; }
.dates { flex: none; max-width: 40%; padding-bottom: 5px; text-align: right; }
.dates b { font-size: 13px; }
.dates span { display: inline-block; }
.parties { display: flex; gap: 14px; margin: 14px 0; }
.parties > div, .summary > div, .pair > div { flex: 1; min-width: 0; }
.summary { display: flex; align-items: flex-end; padding: 10px 8px; border: 1px solid #C9D7FB;
  border-radius: 10px; background: #EAF0FF; text-align: center; font-size: 12px; }
.summary b { display: block; font-size: 19px; line-height: 1.3; }
.summary .compact b { font-size: 14px; }

h2 { padding: 14px 0 6px; color: #3557C9; font-size: 12.5px; }
p { padding-top: 4px; }
h2 + p { padding-top: 0; }
.text { white-space: pre-wrap; }
.pair { display: flex; gap: 24px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 4px 6px; text-align: left; vertical-align: baseline; }
thead th { padding: 6px; background: #F1F5F9; vertical-align: bottom; overflow-wrap: normal; }
.unit { font-weight: 400; letter-spacing: 0; text-transform: none; }
tbody { border-bottom: 1px solid #E2E8F0; }
tbody.total { border-bottom: 0; font-weight: 700; }
tbody.strong { font-weight: 700; }
td.note { padding-top: 0; color: ${MUTED_COLOR}; font-size: 10px; }
.number { overflow-wrap: normal; text-align: right; font-variant-numeric: tabular-nums; }
sup { font-size: 7.5px; line-height: 0; }
.continued { padding-top: 6px; }
.totals { gap: 14px; }

.last { padding-bottom: 32px; }
footer { position: absolute; bottom: 0; left: 0; right: 0; display: flex; gap: 16px;
  justify-content: space-between; color: ${MUTED_COLOR}; font-size: 9px; }

.photos { break-before: page; page-break-before: always; }
.photos h2 { padding-top: 0; }
figure { padding-bottom: 12px; }
figcaption { margin-bottom: 6px; padding: 5px 8px; background: #F1F5F9; }
figcaption div:first-child { display: flex; justify-content: space-between; gap: 8px; }
figcaption b + b { flex: none; }
img { display: block; margin: 0 auto; box-sizing: content-box; border: 1px solid #E2E8F0; }
.missing { padding: 48px 16px; border: 1px dashed ${MUTED_COLOR}; text-align: center; }
`;

/** Chromium prints the page number from version 131. */
function createPageRule(page: PageLayout): string {
  return `@page { margin: ${page.margin}pt;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages);
      color: ${MUTED_COLOR}; font: 9px ${FONT_FAMILY}; } }`;
}

export function createReportStyles(page: PageLayout, hasCssMargins: boolean): Html {
  const contentWidth = convertPointsToPixels(page.width - 2 * page.margin);
  const contentHeight = convertPointsToPixels(page.height - 2 * page.margin);
  // WebKit scales a body of fixed width to the page, so both platforms break lines alike.
  return new Html(`${CONTENT_STYLES}
    body { width: ${contentWidth}px; }
    main { min-height: ${Math.floor(contentHeight * SAFE_HEIGHT_RATIO)}px; }
    @media screen { html { padding: ${convertPointsToPixels(page.margin)}px; overflow: hidden; } }
    ${hasCssMargins ? createPageRule(page) : ''}`);
}
