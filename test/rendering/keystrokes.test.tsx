import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { useController, useForm } from 'react-hook-form';
import * as fixtures from '../../dev/fixtures';
import { renderApp, settleApp, type TestRoute } from '../render-app';
import { fillField, typeText } from '../user-actions';
import { recordStatements } from './statement-log';

// An editor calls useForm on each render, and a field calls useController.
jest.mock('react-hook-form', () => {
  const actual = jest.requireActual('react-hook-form');
  return {
    ...actual,
    useForm: jest.fn(actual.useForm),
    useController: jest.fn(actual.useController),
  };
});

const DRAFT_WRITE = expect.stringMatching(/^INSERT INTO form_drafts /);

const TRIP_EDITOR: TestRoute = { name: 'Trip', params: { tripId: 'trip', opensDetails: true } };
const LEG_EDITOR: TestRoute = { name: 'LegEditor', params: { tripId: 'trip', legId: 'leg' } };
const TREND_EDITOR: TestRoute = { name: 'TrendEntry', params: { tripId: 'trip', entryId: 'new' } };
const EXPENSE_EDITOR: TestRoute = {
  name: 'ExpenseEditor',
  params: { tripId: 'trip', expenseId: 'expense' },
};

/** Opens editor above the Trips tab and the trip's expenses. Returns the log of later statements. */
async function renderEditor(editor: TestRoute, label: string): Promise<string[]> {
  let statements: string[] = [];
  await renderApp({
    configure: (services) => {
      statements = recordStatements(services);
    },
    seed: async (transaction) => {
      const aircraftId = await fixtures.insertAircraftFixture(transaction);
      const tripId = await fixtures.insertTripFixture(transaction, { id: 'trip', aircraftId });
      await fixtures.insertLegFixture(transaction, { id: 'leg', tripId });
      await fixtures.insertExpenseFixture(transaction, { id: 'expense', tripId });
    },
    getRoutes: () => [{ name: 'TripExpenses', params: { tripId: 'trip' } }, editor],
  });
  await screen.findByLabelText(label);
  await waitUntilIdle(statements);
  statements.length = 0;
  return statements;
}

/** A query result reaches its component one timer later, and that render may start another query. */
async function waitUntilIdle(statements: string[]): Promise<void> {
  const statementCount = statements.length;
  await settleApp();
  await settleApp();
  if (statements.length > statementCount) await waitUntilIdle(statements);
}

/** Covers every mounted screen, shown or hidden. */
function listTextElements() {
  return screen.UNSAFE_root.findAll((node) => ['Text', 'TextInput'].includes(String(node.type)));
}

/** Types text, and returns what that rendered and which statements it ran. */
async function measureKeystroke(editor: TestRoute, label: string, text: string) {
  const statements = await renderEditor(editor, label);
  // An element that renders again gets a new props object.
  const previousProps = new Set(listTextElements().map((element) => element.props));
  jest.clearAllMocks();

  await typeText(label, text);
  await waitUntilIdle(statements);

  return {
    statements,
    editorRenderCount: jest.mocked(useForm).mock.calls.length,
    renderedFields: uniq(jest.mocked(useController).mock.calls.map(([{ name }]) => name)),
    renderedTexts: listTextElements()
      .filter((element) => !previousProps.has(element.props))
      .map(({ props }) => props.value ?? props.children),
  };
}

const KEYSTROKES = [
  { editor: EXPENSE_EDITOR, label: 'Amount', text: '1486.2', field: 'amount', texts: ['1486.2'] },
  {
    editor: EXPENSE_EDITOR,
    label: 'Vendor',
    text: 'R',
    field: 'vendor',
    texts: ['R', 'Recent', 'Roaring Fork Air'],
  },
  { editor: EXPENSE_EDITOR, label: 'Note', text: 'I', field: 'note', texts: ['I'] },
  { editor: LEG_EDITOR, label: 'To', text: 'KAS', field: 'toAirport', texts: ['KAS'] },
  {
    editor: LEG_EDITOR,
    label: 'On',
    text: '15:20',
    field: 'onTime',
    texts: ['15:20', '1.3', 'Flight time', '1.8', 'Block time'],
  },
  { editor: LEG_EDITOR, label: 'Remarks', text: 'I', field: 'remarks', texts: ['I'] },
  { editor: TREND_EDITOR, label: 'Altitude', text: '4', field: 'altitudeFeet', texts: ['4'] },
  { editor: TREND_EDITOR, label: 'ITT', text: '6', field: 'ittCelsiusEngine1', texts: ['6'] },
  { editor: TRIP_EDITOR, label: 'Client', text: 'M', field: 'client', texts: ['M'] },
];

describe.each(KEYSTROKES)('a keystroke in $label of $editor.name', (keystroke) => {
  const { editor, label, text, field, texts } = keystroke;

  it('renders only that field and what is computed from it', async () => {
    expect(await measureKeystroke(editor, label, text)).toMatchObject({
      editorRenderCount: 0,
      renderedFields: [field],
      renderedTexts: texts,
    });
  });

  it('runs only the draft write', async () => {
    const { statements } = await measureKeystroke(editor, label, text);

    expect(statements).toEqual([DRAFT_WRITE]);
  });
});

it('also looks for a duplicate on a keystroke in the trip number', async () => {
  const { statements } = await measureKeystroke(TRIP_EDITOR, 'Trip number', '2027-00');

  expect(statements).toEqual([
    DRAFT_WRITE,
    expect.stringMatching(/^SELECT 1 FROM trips WHERE trip_number = /),
  ]);
});

it('refetches no hidden list when a blur writes the record', async () => {
  const statements = await renderEditor(EXPENSE_EDITOR, 'Note');

  await fillField('Note', 'Ice');
  await waitUntilIdle(statements);

  expect(statements).toContainEqual(expect.stringMatching(/^INSERT INTO expenses /));
  expect(statements).not.toContainEqual(expect.stringMatching(/ORDER BY (t\.)?sequence DESC/));
});
