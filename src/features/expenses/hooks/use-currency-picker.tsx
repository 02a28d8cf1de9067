import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { CurrencyPickerSheet } from '../components/CurrencyPickerSheet';

/** Returns a function that opens a searchable sheet of ISO 4217 currencies, recent ones first. */
export function useCurrencyPicker(): (selected: string, onPick: (code: string) => void) => void {
  const presentOverlay = usePresentOverlay();
  return (selected, onPick) => {
    void presentOverlay<string>((close) => (
      <CurrencyPickerSheet selected={selected} onClose={close} />
    )).then((code) => code && onPick(code));
  };
}
