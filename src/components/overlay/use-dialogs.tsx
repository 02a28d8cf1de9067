import type { CalendarDate } from '@/domain/dates';
import { type Confirmation, ConfirmSheet } from './ConfirmSheet';
import { DateSheet } from './DateSheet';
import { type Menu, type MenuItem, MenuSheet } from './MenuSheet';
import { usePresentOverlay } from './OverlayProvider';

type Dialogs = {
  /** Resolves true on confirm, false on the cancel button and null on dismissal. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean | null>;
  showMenu(menu: Menu): void;
  /** Calls onPick unless the pilot cancels. */
  pickDate(title: string, value: CalendarDate, onPick: (date: CalendarDate) => void): void;
};

export function useDialogs(): Dialogs {
  const presentOverlay = usePresentOverlay();
  return {
    requestConfirmation: (confirmation) =>
      presentOverlay<boolean>((close) => <ConfirmSheet {...confirmation} onClose={close} />),
    showMenu: (menu) => {
      void presentOverlay<MenuItem>((close) => <MenuSheet {...menu} onClose={close} />).then(
        (item) => item?.onPress(),
      );
    },
    pickDate: (title, value, onPick) => {
      void presentOverlay<CalendarDate>((close) => (
        <DateSheet title={title} value={value} onClose={close} />
      )).then((date) => date && onPick(date));
    },
  };
}
