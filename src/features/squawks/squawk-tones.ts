import type { Squawk, SquawkSeverity } from '@/domain/squawk';
import type { Tone } from '@/theme/colors';

export const SEVERITY_TONES: Record<SquawkSeverity, Tone> = {
  Grounding: 'danger',
  Deferred: 'warning',
  Info: 'accent',
};

export function getSquawkTone(squawk: Squawk): Tone {
  return squawk.status === 'Open' ? SEVERITY_TONES[squawk.severity] : 'success';
}
