import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { StoreNotice } from '../subscription-text';

export function StoreNoticeBanner({ notice }: { notice: StoreNotice | null }): ReactNode {
  // Banner announces the danger tone itself.
  useAnnouncement(notice?.tone === 'danger' ? undefined : notice?.message);
  return notice && <Banner {...notice} />;
}
