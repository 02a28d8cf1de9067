import chunk from 'lodash/chunk';
import { formatDate } from '@/domain/dates';
import type { Photo } from '@/domain/photo';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { type Html, buildHtml } from '../html';
import { getReceiptLabels, getSquawkPhotoLabels, type ReportOptions } from '../report-photos';
import { renderBlock } from '../report-table';
import { formatAmountWithCode } from './expenses';

/** In CSS pixels. Two rows of two captioned images fit on a Letter or an A4 page. */
const MAX_IMAGE_WIDTH = 326;
const MAX_IMAGE_HEIGHT = 360;
const MAX_SINGLE_ROW_IMAGE_HEIGHT = 720;

/** Base64 JPEG data by photo id. A photo without an entry is shown as missing. */
export type ReportImages = ReadonlyMap<string, string>;

type ImageSettings = { images: ReportImages; maxHeight: number };

type Figure = { photo: Photo; title: string; amount: string | null; detail: string };

function listReceiptFigures({ expenses }: TripSheet): Figure[] {
  const labels = getReceiptLabels(expenses);
  return expenses.flatMap((expense) =>
    expense.receiptPages.map((photo, index, pages) => ({
      photo,
      title: joinDetails(
        labels.get(expense.id),
        expense.typeName,
        pages.length > 1 && `Page ${index + 1} of ${pages.length}`,
      ),
      // Only the first page has the amount, so that the captions add up to the total.
      amount: index === 0 ? formatAmountWithCode(expense) : null,
      detail: joinDetails(
        expense.vendor,
        formatDate(expense.date),
        expense.isPaperKept && 'Paper kept',
      ),
    })),
  );
}

function listSquawkFigures(sheet: TripSheet): Figure[] {
  const labels = getSquawkPhotoLabels(sheet);
  return sheet.squawks.flatMap(({ photos, system, severity, status }) =>
    photos.map((photo) => ({
      photo,
      title: joinDetails(labels.get(photo.id), system),
      amount: null,
      detail: joinDetails('Squawk', severity, status),
    })),
  );
}

function renderImage({ photo, title }: Figure, { images, maxHeight }: ImageSettings): Html {
  const base64 = images.get(photo.id);
  if (base64 === undefined) return buildHtml`<div class="missing muted">Image missing</div>`;
  const scale = Math.min(MAX_IMAGE_WIDTH / photo.width, maxHeight / photo.height);
  return buildHtml`<img alt="${title}" width="${Math.ceil(photo.width * scale)}"
    height="${Math.ceil(photo.height * scale)}" src="data:image/jpeg;base64,${base64}">`;
}

function renderFigure(figure: Figure | undefined, settings: ImageSettings): Html {
  if (!figure) return buildHtml`<div></div>`;
  return buildHtml`<div><figure>
    <figcaption>
      <div><b>${figure.title}</b><b>${figure.amount}</b></div>
      <div class="muted">${figure.detail}</div>
    </figcaption>
    ${renderImage(figure, settings)}
  </figure></div>`;
}

function renderFigures(title: string, figures: Figure[], settings: ImageSettings): Html[] {
  return chunk(figures, 2).map(([left, right], index) =>
    renderBlock([
      index === 0 && buildHtml`<h2>${title}</h2>`,
      buildHtml`<div class="pair">${renderFigure(left, settings)}${renderFigure(right, settings)}</div>`,
    ]),
  );
}

/** The receipts and squawk photos, from a new page. Null when there are none. */
export function renderPhotos(
  sheet: TripSheet,
  options: ReportOptions,
  images: ReportImages,
): Html | null {
  const receipts = options.includesReceipts ? listReceiptFigures(sheet) : [];
  const squawkPhotos = listSquawkFigures(sheet);
  const rowCount = Math.ceil(receipts.length / 2) + Math.ceil(squawkPhotos.length / 2);
  if (rowCount === 0) return null;
  const maxHeight = rowCount === 1 ? MAX_SINGLE_ROW_IMAGE_HEIGHT : MAX_IMAGE_HEIGHT;
  return buildHtml`<section class="photos">
    ${renderFigures('Receipts', receipts, { images, maxHeight })}
    ${renderFigures('Squawk photos', squawkPhotos, { images, maxHeight })}
  </section>`;
}
