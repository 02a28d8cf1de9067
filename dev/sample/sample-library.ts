import { saveChecklistItem } from '@/database/checklists';
import type { Transaction } from '@/database/database';
import { updateSettings } from '@/database/settings';
import { insertAircraftFixture, insertPassengerFixture, insertPilotFixture } from '../fixtures';

export type SampleLibrary = {
  jetId: string;
  turbopropId: string;
  ownPilotId: string;
  otherPilotId: string;
  passengerIds: string[];
  checklistItemIds: string[];
};

const CHECKLIST = [
  'Gear pins installed',
  'Pitot covers on',
  'Oil levels checked',
  'Battery disconnected',
  'Cabin cleaned and restocked',
  'Doors locked',
  'Lavatory serviced',
  'Engine covers on',
];

export async function insertSampleLibrary(transaction: Transaction): Promise<SampleLibrary> {
  const jetId = await insertAircraftFixture(transaction, {
    engineSerials: ['PCE-DF0251', 'PCE-DF0248'],
    counters: [
      { component: 'airframe', hourTenths: 42_060, cycles: 2872 },
      { component: 'engine1', hourTenths: 40_977, cycles: 2788 },
      { component: 'engine2', hourTenths: 39_834, cycles: 2699 },
    ],
  });
  const turbopropId = await insertAircraftFixture(transaction, {
    registration: 'N19KA',
    type: 'King Air 350i',
    serial: 'FL-1042',
    operator: 'Harbor Air Charter',
    engineKind: 'Turboprop',
    torqueUnit: '%',
    engineSerials: ['PCE-PK2214', 'PCE-PK2209'],
    counters: [
      { component: 'airframe', hourTenths: 28_714, cycles: 2410 },
      { component: 'engine1', hourTenths: 28_714, cycles: 2410 },
      { component: 'engine2', hourTenths: 28_714, cycles: 2410 },
    ],
  });
  const checklistItemIds = [];
  for (const text of CHECKLIST) {
    const id = transaction.createId();
    await saveChecklistItem(transaction, jetId, { id, text });
    checklistItemIds.push(id);
  }
  const ownPilotId = await insertPilotFixture(transaction, 'Sam Okafor');
  await updateSettings(transaction, { ownPilotId, isWelcomeSeen: true, defaultCurrency: 'USD' });
  return {
    jetId,
    turbopropId,
    ownPilotId,
    otherPilotId: await insertPilotFixture(transaction, 'Lee Brandt'),
    passengerIds: [
      await insertPassengerFixture(transaction, 'Dana Whitlock', 'Whitlock Partners'),
      await insertPassengerFixture(transaction, 'Inés Carreño', 'Whitlock Partners'),
      await insertPassengerFixture(transaction, 'Tom Reyes'),
      await insertPassengerFixture(transaction, 'Mia Lund', 'Lund Design'),
    ],
    checklistItemIds,
  };
}
