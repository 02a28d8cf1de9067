import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { TripStatus } from '@/domain/trip';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<TripStatus, Tone> = {
  Draft: 'warning',
  Closed: 'accent',
  Sent: 'success',
};

export function TripStatusChip({ status }: { status: TripStatus }): ReactNode {
  return <Chip label={status} tone={STATUS_TONES[status]} />;
}
