import { useEffect, useState } from 'react';
import type { AppContext } from '@/operations/app-context';
import { closeAppContext, openAppContext } from '@/operations/open-app-context';
import type { Services } from '@/services/services';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; context: AppContext; launchId: string }
  | { status: 'failed'; error: unknown };

async function startApp(services: Services): Promise<Startup> {
  try {
    const context = await openAppContext(services);
    return { status: 'ready', context, launchId: services.createId() };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Opens the data set at launch, and again on each call of restartApp. */
export function useStartup(services: Services): { startup: Startup; restartApp(): void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    void startApp(services).then(setStartup);
  }, [services]);

  async function reopenDataSet(): Promise<void> {
    if (startup.status === 'loading') return;
    setStartup({ status: 'loading' });
    if (startup.status === 'ready') await closeAppContext(startup.context);
    setStartup(await startApp(services));
  }

  return { startup, restartApp: () => void reopenDataSet() };
}
