import type { IconName } from '@/components/ui/Icon';
import type { ExpenseSummary } from '@/domain/expense';

const PRESET_ICONS: Record<string, IconName> = {
  fuel: 'water-outline',
  oil: 'beaker-outline',
  handling: 'people-outline',
  ramp: 'flag-outline',
  hangar: 'home-outline',
  'de-ice': 'snow-outline',
  lavatory: 'sync-outline',
  catering: 'fast-food-outline',
  customs: 'globe-outline',
  permits: 'document-text-outline',
  maintenance: 'construct-outline',
  supplies: 'cube-outline',
  hotel: 'bed-outline',
  meals: 'restaurant-outline',
  airline: 'ticket-outline',
  'rental-car': 'car-outline',
  'ground-transport': 'bus-outline',
  parking: 'car-sport-outline',
  tips: 'cash-outline',
  'day-rate': 'briefcase-outline',
  'per-diem': 'calendar-outline',
  mileage: 'speedometer-outline',
};

export function getExpenseIcon({ typeId, category }: ExpenseSummary): IconName {
  return PRESET_ICONS[typeId] ?? (category === 'Aircraft' ? 'airplane-outline' : 'person-outline');
}
