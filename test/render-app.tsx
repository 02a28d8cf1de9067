import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Reader, Transaction } from '@/database/database';
import { updateSettings } from '@/database/settings';
import type { RootStackParams } from '@/features/routes';
import { saveNavigationState } from '@/operations/navigation-state';
import {
  createTestServices,
  openTestContext,
  type TestContext,
  type TestPlatform,
  type TestServices,
} from './test-services';

export type TestRoute = {
  [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] };
}[keyof RootStackParams];

type Options<Seeded> = {
  /** Changes the fakes before the first launch. */
  configure?(services: TestServices): void;
  /** Writes the records that exist at launch. */
  seed?(transaction: Transaction): Promise<Seeded>;
  /** Runs after seed, for setup that needs services, such as photos. */
  prepare?(context: TestContext, seeded: Seeded): Promise<unknown>;
  /** The screens that are open above the tabs at launch. */
  getRoutes?(seeded: Seeded): TestRoute[];
  showsWelcome?: boolean;
};

/** Lets pending database calls and the renders that follow them finish. */
export async function settleApp() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

async function launchApp(services: TestServices) {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  await settleApp();
}

/** Launches the whole app on a real SQLite database, with fakes for the preset's platform. */
export async function renderApp<Seeded = undefined>(options: Options<Seeded> = {}) {
  const services = createTestServices(Platform.OS as TestPlatform);
  options.configure?.(services);
  const context = await openTestContext(services);
  const seeded = (await context.database.write(async (transaction) => {
    await updateSettings(transaction, { isWelcomeSeen: !options.showsWelcome });
    return options.seed?.(transaction);
  })) as Seeded;
  await options.prepare?.(context, seeded);
  const routes = options.getRoutes?.(seeded);
  if (routes) await saveNavigationState(context, { routes: [{ name: 'Tabs' }, ...routes] });
  await launchApp(services);

  return {
    services,
    seeded,
    /** Reads the database as it is after the app's pending writes. */
    async read<Result>(task: (reader: Reader) => Promise<Result>) {
      await settleApp();
      return (await openTestContext(services)).database.read(task);
    },
    /** Ends the app without a chance to save, as the system does, and launches it again. */
    async restart() {
      await settleApp();
      services.sqlite.disconnectAll();
      screen.unmount();
      await launchApp(services);
    },
  };
}
