import type { IconName } from '@/components/ui/Icon';
import type { LibraryKind } from '@/database/library';

type LibraryLabels = {
  title: string;
  singular: string;
  icon: IconName;
  /** Says what goes in an empty list. */
  emptyMessage: string;
};

export const LIBRARY_LABELS: Record<LibraryKind, LibraryLabels> = {
  aircraft: {
    title: 'Aircraft',
    singular: 'aircraft',
    icon: 'airplane-outline',
    emptyMessage: 'Add each tail you fly. Its totals carry forward from trip to trip.',
  },
  pilot: {
    title: 'Pilots',
    singular: 'pilot',
    icon: 'person-outline',
    emptyMessage: 'Add yourself and the pilots you fly with.',
  },
  passenger: {
    title: 'Passengers',
    singular: 'passenger',
    icon: 'people-outline',
    emptyMessage: 'Add a name once, then pick it on any leg.',
  },
  expenseType: {
    title: 'Expense types',
    singular: 'expense type',
    icon: 'pricetags-outline',
    emptyMessage: 'Add the things you spend on, such as fuel or hotels.',
  },
  paymentType: {
    title: 'Payment types',
    singular: 'payment type',
    icon: 'card-outline',
    emptyMessage: 'Add the cards and accounts you pay with.',
  },
};
