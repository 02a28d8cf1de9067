import type { ReactNode } from 'react';
import type { StoreNotice } from '../subscription-text';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/use-announcement';

export function StoreNoticeBanner({ notice }: { notice: StoreNotice | null }): ReactNode {
  // Banner announces the danger tone itself.
  useAnnouncement(notice?.tone === 'danger' ? undefined : notice?.message);
  return notice && <Banner {...notice} />;
}
