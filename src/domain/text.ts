import deburr from 'lodash/deburr';

/** Lower-cases and removes accents. Stored search columns and search input both pass through it. */
export function normalizeSearchText(...parts: (string | null)[]): string {
  const text = parts.filter((part) => part !== null).join(' ');
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Gives "1 leg" or "3 legs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have text with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
