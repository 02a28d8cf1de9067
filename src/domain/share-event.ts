import type { Instant } from './dates';

export type ShareFormat = 'PDF' | 'Sheet' | 'Trend';
export type ShareChannel = 'Email' | 'Text' | 'Share';

export type ShareEvent = {
  id: string;
  format: ShareFormat;
  channel: ShareChannel;
  sentAt: Instant;
};
