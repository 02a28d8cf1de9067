import { formatTripRoute } from './trip-listing';

it.each([
  [[], 'No legs yet'],
  [['-'], 'No airports yet'],
  [['KBED-KAPF'], 'KBED → KAPF'],
  [['KTEB-KTEB'], 'KTEB → KTEB'],
  [['KHPN-TNCM', 'TNCM-KHPN'], 'KHPN → TNCM → KHPN'],
  [['KTEB-KASE', 'KASE-KVNY', 'KVNY-KTEB'], 'KTEB → 2 stops → KTEB'],
  [['KTEB-KASE', 'KASE-'], 'KTEB → KASE'],
])('formats the route of %j', (routes, expected) => {
  const legs = routes.map((route) => {
    const [fromAirport, toAirport] = route.split('-');
    return { fromAirport: fromAirport || null, toAirport: toAirport || null };
  });

  expect(formatTripRoute(legs)).toBe(expected);
});
