import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useAccess } from '../hooks/use-access';
import { BLOCK_TEXTS, formatTrialRemainder } from '../subscription-text';

/** "Trial · 30 days, 5 trips left". Null for a subscriber. */
export function TrialChip(): ReactNode {
  const access = useAccess().data;
  if (!access || access.kind === 'subscribed') return null;
  if (access.kind === 'trial') return <Chip label={`Trial · ${formatTrialRemainder(access)}`} />;
  return <Chip label={BLOCK_TEXTS[access.reason].title} tone="warning" />;
}
