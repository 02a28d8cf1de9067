import type { FormDraft, FormKind } from './form-draft';
import { areLegsOverlapping, type Leg } from './leg';
import type { TripSheet } from './trip';

/** These drafts can change the totals or the aircraft, and have no editor after the close. */
const BLOCKING_DRAFT_KINDS: FormKind[] = ['trip', 'beginValues', 'leg'];

/** The screen on which a finding is fixed. */
export type CloseCheckTarget =
  | { kind: 'newLeg' }
  | { kind: 'tripHeader' }
  | { kind: 'leg'; legId: string }
  | { kind: 'draft'; draft: FormDraft };

export type CloseCheck = { isBlocking: boolean; message: string; target: CloseCheckTarget };

function listMissingLabels(valuesByLabel: Record<string, unknown>): string {
  const labels = Object.keys(valuesByLabel).filter((label) => valuesByLabel[label] === null);
  return labels.join(', ').replace(/, (\w+)$/, ' or $1');
}

function checkLeg(leg: Leg, index: number, legs: Leg[]): CloseCheck[] {
  const target: CloseCheckTarget = { kind: 'leg', legId: leg.id };
  const name = `Leg ${index + 1}`;
  const missingFlightTimes = listMissingLabels({ Off: leg.offMinutes, On: leg.onMinutes });
  const missingBlockTimes = listMissingLabels({ Out: leg.outMinutes, In: leg.inMinutes });
  const missingAirports = listMissingLabels({ From: leg.fromAirport, To: leg.toAirport });
  const overlapIndex = legs.slice(0, index).findIndex((other) => areLegsOverlapping(other, leg));

  const checks: CloseCheck[] = [];
  if (missingFlightTimes) {
    checks.push({
      isBlocking: true,
      message: `${name} has no ${missingFlightTimes} time.`,
      target,
    });
  }
  if (missingBlockTimes) {
    const message = `${name} has no ${missingBlockTimes} time, so its block time stays blank.`;
    checks.push({ isBlocking: false, message, target });
  }
  if (missingAirports) {
    checks.push({
      isBlocking: false,
      message: `${name} has no ${missingAirports} airport.`,
      target,
    });
  }
  if (overlapIndex >= 0) {
    checks.push({
      isBlocking: false,
      message: `${name} overlaps leg ${overlapIndex + 1}.`,
      target,
    });
  }
  return checks;
}

/** Lists the blockers and warnings of a close, unfinished entries first. */
export function listCloseChecks(sheet: TripSheet, drafts: FormDraft[]): CloseCheck[] {
  const checks: CloseCheck[] = drafts
    .filter((draft) => draft.kind !== 'endValues')
    .map((draft) => ({
      isBlocking: BLOCKING_DRAFT_KINDS.includes(draft.kind),
      message: `Unfinished: ${draft.title}`,
      target: { kind: 'draft', draft },
    }));
  if (sheet.legs.length === 0) {
    checks.push({ isBlocking: true, message: 'The trip has no legs.', target: { kind: 'newLeg' } });
  }
  checks.push(...sheet.legs.flatMap(checkLeg));
  if (sheet.picId === null) {
    checks.push({ isBlocking: false, message: 'No PIC is set.', target: { kind: 'tripHeader' } });
  }
  return checks;
}
