import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { useController, useForm } from 'react-hook-form';
import * as fixtures from '../../dev/fixtures';
import { renderApp, settleApp } from '../render-app';
import { fillField, pressButton, typeText } from '../user-actions';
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

/** The buttons that lead from the trip to each editor. */
const EDITOR_BUTTONS = {
  trip: [/^N482TS/],
  leg: [/^Leg 1/],
  trend: [/^Trend/, 'Add reading'],
  expense: [/^Expenses/, /^Fuel/],
};

type Editor = keyof typeof EDITOR_BUTTONS;

/**
 * Opens editor by taps from the Trips tab, so that each hidden screen has loaded its data.
 * Returns the log of later statements.
 */
async function renderEditor(editor: Editor, label: string): Promise<string[]> {
  let statements: string[] = [];
  await renderApp({
    configure: (services) => {
      statements = recordStatements(services);
    },
    seed: async (transaction) => {
      const aircraftId = await fixtures.insertAircraftFixture(transaction);
      const tripId = await fixtures.insertTripFixture(transaction, { aircraftId });
      await fixtures.insertLegFixture(transaction, { tripId });
      await fixtures.insertExpenseFixture(transaction, { tripId });
    },
  });
  for (const name of [/2027-001/, ...EDITOR_BUTTONS[editor]]) await pressButton(name);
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
async function measureKeystroke(editor: Editor, label: string, text: string) {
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
  { editor: 'expense', label: 'Amount', text: '1486.2', field: 'amount', texts: ['1486.2'] },
  {
    editor: 'expense',
    label: 'Vendor',
    text: 'R',
    field: 'vendor',
    texts: ['R', 'Recent', 'Roaring Fork Air'],
  },
  { editor: 'expense', label: 'Note', text: 'I', field: 'note', texts: ['I'] },
  { editor: 'leg', label: 'To', text: 'KAS', field: 'toAirport', texts: ['KAS'] },
  {
    editor: 'leg',
    label: 'On',
    text: '15:20',
    field: 'onTime',
    texts: ['15:20', '1.3', 'Flight time', '1.8', 'Block time'],
  },
  { editor: 'leg', label: 'Remarks', text: 'I', field: 'remarks', texts: ['I'] },
  { editor: 'trend', label: 'Altitude', text: '4', field: 'altitudeFeet', texts: ['4'] },
  { editor: 'trend', label: 'ITT', text: '6', field: 'ittCelsiusEngine1', texts: ['6'] },
  { editor: 'trip', label: 'Client', text: 'M', field: 'client', texts: ['M'] },
] as const;

describe.each(KEYSTROKES)('a keystroke in $label of the $editor editor', (keystroke) => {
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
  const { statements } = await measureKeystroke('trip', 'Trip number', '2027-00');

  expect(statements).toEqual([
    DRAFT_WRITE,
    expect.stringMatching(/^SELECT 1 FROM trips WHERE trip_number = /),
  ]);
});

it('refetches no hidden list or trip sheet when a blur writes the record', async () => {
  const statements = await renderEditor('expense', 'Note');

  await fillField('Note', 'Ice');
  await waitUntilIdle(statements);

  expect(statements).toContainEqual(expect.stringMatching(/^INSERT INTO expenses /));
  expect(statements).not.toContainEqual(expect.stringMatching(/ORDER BY (t\.)?sequence DESC/));
  expect(statements).not.toContainEqual(expect.stringMatching(/ FROM legs /));
});
