import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { CURRENCIES, type Currency, getCurrencySymbol } from './money';
import { normalizeSearchText } from './text';

/** Symbols as printed on receipts, each with the currencies that use it. */
const LOCAL_SYMBOLS: Record<string, string> = {
  $: 'ARS AUD BBD BMD BSD BZD CAD CLP COP DOP FJD HKD JMD KYD MXN NZD SGD TTD TWD UYU XCD',
  US$: 'USD',
  C$: 'CAD NIO',
  AU$: 'AUD',
  HK$: 'HKD',
  S$: 'SGD',
  NT$: 'TWD',
  EC$: 'XCD',
  RD$: 'DOP',
  '£': 'EGP FKP GIP SHP',
  '¥': 'CNY',
  元: 'CNY',
  円: 'JPY',
  'Fr.': 'CHF',
  kr: 'DKK ISK NOK SEK',
  'kr.': 'DKK ISK',
  KD: 'KWD',
  R: 'ZAR',
  zł: 'PLN',
  Kč: 'CZK',
  Ft: 'HUF',
  '₩': 'KRW',
  '₪': 'ILS',
  '฿': 'THB',
  '₺': 'TRY',
  '₽': 'RUB',
  '₱': 'PHP',
  '₫': 'VND',
  '₦': 'NGN',
  '₡': 'CRC',
  '₴': 'UAH',
};

/** Removes the code and symbols of currency from both ends of text. Those of others stay. */
export function removeCurrencySymbols(text: string, currency: string): string {
  const symbols = [
    currency,
    getCurrencySymbol(currency) ?? currency,
    ...Object.keys(LOCAL_SYMBOLS).filter((symbol) => LOCAL_SYMBOLS[symbol]?.includes(currency)),
  ];
  // Longest first, or "kr" would match in "kr.50" and leave ".50".
  const alternatives = sortBy(uniq(symbols), (symbol) => -symbol.length).map(escapeRegExp);
  const affix = `(?:${alternatives.join('|')}|\\s)+`;
  return text.normalize('NFKC').replace(new RegExp(`^${affix}|${affix}$`, 'gi'), '');
}

/** Matches code, name and country. An exact code is first, then recentCodes in their order. */
export function searchCurrencies(search: string, recentCodes: string[]): Currency[] {
  const searchText = normalizeSearchText(search);
  const matches = CURRENCIES.filter(
    ({ code, name, countries }) =>
      searchText === '' || normalizeSearchText(code, name, ...countries).includes(searchText),
  );
  return sortBy(
    matches,
    ({ code }) => code.toLowerCase() !== searchText,
    ({ code }) => (recentCodes.includes(code) ? recentCodes.indexOf(code) : recentCodes.length),
  );
}
