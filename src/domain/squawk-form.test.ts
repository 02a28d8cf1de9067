import { getSquawkFormValues, listSystemSuggestions, squawkSchema } from './squawk-form';

it('suggests recent systems first and each system once', () => {
  expect(listSystemSuggestions('', ['Wi-Fi', 'cabin', 'Wi-Fi'])).toEqual([
    'Wi-Fi',
    'cabin',
    'Avionics',
    'Electrical',
    'Engine',
    'Landing gear',
  ]);
});

it('filters the suggestions by the typed text', () => {
  expect(listSystemSuggestions('HYD', [])).toEqual(['Hydraulics']);
});

it('suggests nothing once the text is a known system', () => {
  expect(listSystemSuggestions('Lights', [])).toEqual([]);
});

it('rejects a description above the length limit', () => {
  const values = { ...getSquawkFormValues(null), system: 'Cabin', description: 'x'.repeat(4001) };
  expect(() => squawkSchema.validateSync(values)).toThrow(
    'Description is too long. Use 4000 characters or fewer.',
  );
});
