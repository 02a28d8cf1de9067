import type { PageLayout } from '@/services/printer';

const MARGIN_POINTS = 40;
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN_POINTS };
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN_POINTS };

const LETTER_REGIONS = 'US CA MX PR VI GU BZ CL CO CR GT NI PA PH SV VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode === null || LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

/** CSS has 96 pixels to the inch. Rounds down, so that content of that size fits. */
export function convertPointsToPixels(points: number): number {
  return Math.floor((points * 96) / 72);
}
