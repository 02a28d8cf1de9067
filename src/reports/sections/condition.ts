import sumBy from 'lodash/sumBy';
import { type ChecklistEntry, listOpenEntries } from '@/domain/checklist';
import { formatDate, formatUtcDateTime, getUtcDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { type Html, buildHtml } from '../html';
import { getSquawkPhotoLabels } from '../report-photos';
import { renderBlock } from '../report-table';

/** Above this many characters of squawk text, half the page's width is too narrow. */
const MAX_PAIRED_TEXT_LENGTH = 400;

function renderSquawks(sheet: TripSheet): Html[] {
  const heading = buildHtml`<h2>Squawks</h2>`;
  if (sheet.squawks.length === 0) return [renderBlock([heading, buildHtml`<p>None.</p>`])];
  const photoLabels = getSquawkPhotoLabels(sheet);

  return sheet.squawks.map((squawk, index) => {
    const { severity, status, system, description, photos } = squawk;
    const isGrounding = severity === 'Grounding' && status === 'Open';
    const notes = joinDetails(
      squawk.tripId !== sheet.id && `Raised ${formatDate(getUtcDate(squawk.createdAt))}`,
      photos.length > 0 && `Photo ${photos.map(({ id }) => photoLabels.get(id)).join(', ')}`,
    );
    return renderBlock([
      index === 0 && heading,
      buildHtml`<p><b class="${isGrounding && 'alert'}">${joinDetails(severity, status, system)}</b></p>
        <div class="text">${description} <span class="muted">${notes}</span></div>`,
    ]);
  });
}

function joinEntryTexts(entries: ChecklistEntry[]): string {
  return entries.map(({ text }) => text).join(' · ');
}

function renderPostflight(entries: ChecklistEntry[]): Html | null {
  if (entries.length === 0) return null;
  const openEntries = listOpenEntries(entries);
  const doneEntries = entries.filter(({ doneAt }) => doneAt !== null);
  const lastDoneAt = Math.max(...doneEntries.map(({ doneAt }) => doneAt ?? 0));
  const isOpen = openEntries.length > 0;
  return renderBlock(buildHtml`<h2>Postflight</h2>
    <p><b>${isOpen ? 'Closed with open checklist' : 'Complete'}: ${doneEntries.length} of ${entries.length} done</b></p>
    ${isOpen && buildHtml`<div>Open: ${joinEntryTexts(openEntries)}</div>`}
    ${
      doneEntries.length > 0 &&
      buildHtml`<div class="muted">Done by ${formatUtcDateTime(lastDoneAt)}: ${joinEntryTexts(doneEntries)}</div>`
    }`);
}

/** The squawks and the postflight result: side by side when they are short. */
export function renderCondition(sheet: TripSheet): Html[] {
  const squawks = renderSquawks(sheet);
  const postflight = renderPostflight(sheet.checklist);
  if (!postflight) return squawks;
  const textLength = sumBy(
    sheet.squawks,
    ({ system, description }) => (system + description).length,
  );
  if (textLength > MAX_PAIRED_TEXT_LENGTH) return [...squawks, postflight];
  return [buildHtml`<div class="pair"><div>${squawks}</div>${postflight}</div>`];
}
