import { screen, waitFor } from '@testing-library/react-native';
import { appendChecklistItems, listChecklistItems } from '@/database/checklists';
import { insertAircraftFixture } from '../../../../dev/fixtures';
import { renderApp, type TestRoute } from '../../../../test/render-app';
import { pressButton, typeText } from '../../../../test/user-actions';

const EDITOR_ROUTE: TestRoute = { name: 'ChecklistEditor', params: { aircraftId: 'jet' } };

/** N482TS has the items Chocks and Covers, and N19KA has Covers and Prop ties. */
async function renderChecklist(route: TestRoute = EDITOR_ROUTE) {
  const app = await renderApp({
    seed: async (transaction) => {
      await insertAircraftFixture(transaction, { id: 'jet' });
      await appendChecklistItems(transaction, 'jet', ['Chocks', 'Covers']);
      await insertAircraftFixture(transaction, { id: 'turboprop', registration: 'N19KA' });
      await appendChecklistItems(transaction, 'turboprop', ['Covers', 'Prop ties']);
    },
    getRoutes: () => [route],
  });
  async function listTexts() {
    const items = await app.read((reader) => listChecklistItems(reader, 'jet'));
    return items.map((item) => item.text);
  }
  return { listTexts };
}

it('finds an aircraft and its item count in the list of checklists', async () => {
  await renderChecklist({ name: 'Checklists' });
  await typeText('Tail, type or operator', 'n19');
  await waitFor(() => expect(screen.queryByText('N482TS')).toBeNull());

  expect(screen.getByRole('button', { name: /N19KA/ })).toHaveTextContent(/2 items/);
});

it('adds several items without leaving the item editor', async () => {
  const { listTexts } = await renderChecklist();
  await pressButton('Add item');
  await typeText('Item', 'Oil');
  await pressButton('Add another');
  await waitFor(() => expect(screen.getByLabelText('Item')).toHaveDisplayValue(''));
  await typeText('Item', 'Doors');
  await pressButton('Done');

  expect(await listTexts()).toEqual(['Chocks', 'Covers', 'Oil', 'Doors']);
});

it('edits an item without moving it', async () => {
  const { listTexts } = await renderChecklist();
  await pressButton('Chocks');
  await typeText('Item', 'Chocks in');
  await pressButton('Done');

  expect(await listTexts()).toEqual(['Chocks in', 'Covers']);
});

it('deletes an item after a confirmation', async () => {
  const { listTexts } = await renderChecklist();
  await pressButton('Chocks');
  await pressButton('Delete item');
  await pressButton('Delete');

  expect(await listTexts()).toEqual(['Covers']);
});

it('moves an item up', async () => {
  const { listTexts } = await renderChecklist();
  await pressButton('Reorder');
  await pressButton('Move up: Covers');

  expect(await listTexts()).toEqual(['Covers', 'Chocks']);
});

it("copies another aircraft's checklist without duplicates", async () => {
  const { listTexts } = await renderChecklist();
  await pressButton('Copy from N19KA');

  expect(await listTexts()).toEqual(['Chocks', 'Covers', 'Prop ties']);
});

it('removes the copied items on Undo', async () => {
  const { listTexts } = await renderChecklist();
  await pressButton('Copy from N19KA');
  await pressButton('Undo');

  expect(await listTexts()).toEqual(['Chocks', 'Covers']);
});

it('searches a long checklist', async () => {
  await renderChecklist();
  await pressButton('Add starter list');
  await typeText('Search items', 'PITOT');

  expect(screen.queryAllByRole('button', { name: /covers/i })).toHaveLength(1);
});
