// NOT_BUILT
import type { ReactNode } from 'react';
import type { Outgoing } from '@/operations/outgoing';

/** Footer: Send by e-mail, Send by text, Share, with progress, retry and "Did you send it?". */
export function SendButtons(_props: { createOutgoing(): Promise<Outgoing> }): ReactNode {
  return null;
}
