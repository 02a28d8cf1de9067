import isEqual from 'lodash/isEqual';
import { deleteUnusedDataSets } from '@/operations/data-sets';
import { deleteUnusedPhotoFiles } from '@/operations/photo-cleanup';
import { restartContext } from '../backup-fixtures';
import { listDefects, readAllRows, readPhotoFiles } from '../data-set-state';
import {
  createTestServices,
  openTestContext,
  type TestContext,
  type TestServices,
} from '../test-services';
import { FaultInjector, type FaultMode } from './fault-injector';

/** Writes the state before an operation, and returns the operation. */
export type Scenario = (context: TestContext) => Promise<() => Promise<unknown>>;

/** Restarts, runs the cleanups of a launch, and returns everything that is stored. */
async function readStateAfterRestart(services: TestServices) {
  const context = await restartContext({ services });
  await deleteUnusedDataSets(context);
  await deleteUnusedPhotoFiles(context);
  return {
    defects: await listDefects(context),
    rows: await context.database.read(readAllRows),
    photoFiles: readPhotoFiles(context),
    catalogRows: await context.catalog.read(readAllRows),
    databaseNames: services.sqlite.listNames().sort(),
    paths: ['documents/photos', 'cache/staging']
      .flatMap((directory) => services.files.listPaths(directory))
      .sort(),
  };
}

async function prepareScenario(scenario: Scenario) {
  const services = createTestServices();
  const injector = new FaultInjector(services);
  const runOperation = await scenario(await openTestContext(services));
  return { services, injector, runOperation };
}

async function readReferenceStates(scenario: Scenario) {
  const oldState = await readStateAfterRestart((await prepareScenario(scenario)).services);
  const { services, injector, runOperation } = await prepareScenario(scenario);
  injector.start(() => false);
  await runOperation();
  const calls = [...injector.calls];
  const newState = await readStateAfterRestart(services);
  if (isEqual(oldState, newState)) throw new Error('The operation of scenario changes nothing');
  if (oldState.defects.length + newState.defects.length > 0) {
    throw new Error('scenario has defects without any fault');
  }
  return { oldState, newState, calls };
}

/**
 * Runs scenario once for each database or file call that its operation makes, failing that call.
 * After a restart, an operation that rejected must have left exactly the old state, and one that
 * resolved exactly the new state. Returns a description of each run that did not.
 */
export async function listAtomicityViolations(scenario: Scenario, mode: FaultMode) {
  const { oldState, newState, calls } = await readReferenceStates(scenario);
  const violations: string[] = [];
  for (const [index, call] of calls.entries()) {
    const { services, injector, runOperation } = await prepareScenario(scenario);
    injector.startAtCall(index + 1, mode);
    const [{ status }] = await Promise.allSettled([runOperation()]);
    injector.stop();

    const state = await readStateAfterRestart(services);
    const expectedState = status === 'rejected' ? oldState : newState;
    const wrongKeys = (Object.keys(state) as (keyof typeof state)[]).filter(
      (key) => !isEqual(state[key], expectedState[key]),
    );
    if (wrongKeys.length > 0) {
      violations.push(`Call ${index + 1} (${call}): ${status} with wrong ${wrongKeys.join(', ')}`);
    }
    for (const name of services.sqlite.listNames()) await services.sqlite.deleteDatabase(name);
  }
  return violations;
}
