import { getAppState, saveAppState } from '@/database/app-state';
import type { AppContext } from './app-context';

const KEY = 'navigation';

type StoredState<State> = { appVersion: string; state: State | null };

/** Ignores the state of another app version, whose routes may differ. */
export async function loadNavigationState<State>(context: AppContext): Promise<State | null> {
  const stored = await context.database.read((reader) =>
    getAppState<StoredState<State>>(reader, KEY),
  );
  return stored?.appVersion === context.services.appVersion ? stored.state : null;
}

/** A null state makes the next launch open the Trips tab. */
export function saveNavigationState(context: AppContext, state: object | null): Promise<void> {
  const stored: StoredState<object> = { appVersion: context.services.appVersion, state };
  return context.database.write((transaction) => saveAppState(transaction, KEY, stored), {
    isSilent: true,
  });
}
