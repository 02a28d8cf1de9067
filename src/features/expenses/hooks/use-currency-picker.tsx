// NOT_BUILT
/** Returns a function that opens a searchable sheet of ISO 4217 currencies, recent ones first. */
export function useCurrencyPicker(): (selected: string, onPick: (code: string) => void) => void {
  return () => undefined;
}
