import { searchCurrencies } from './currency-text';

function searchCodes(search: string, recentCodes: string[] = []) {
  return searchCurrencies(search, recentCodes).map((currency) => currency.code);
}

it('lists recent currencies first, then the rest by code', () => {
  expect(searchCodes('', ['JPY', 'EUR']).slice(0, 4)).toEqual(['JPY', 'EUR', 'AED', 'AFN']);
});

it('finds a currency by country without accents', () => {
  expect(searchCodes('curacao')).toContain('XCG');
});

it('lists an exact code before a recent currency whose name contains it', () => {
  expect(searchCodes('all', ['USD'])[0]).toBe('ALL');
});
