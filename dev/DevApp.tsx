import { App } from '@/App';
import type { Services } from '@/services/services';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { type DataSetName, prepareDataSet } from './data-sets';

export type DevEnvironment = {
  services: Services;
  dataSetName: DataSetName;
  /** Stand-ins for system screens, such as the mail composer. */
  systemScreens?: ReactNode;
};

async function loadEnvironment(): Promise<DevEnvironment> {
  const defaultDataSetName = process.env.EXPO_PUBLIC_DATA_SET === 'empty' ? 'empty' : 'sample';
  // Each side imports packages that the other cannot load.
  const { createEnvironment } =
    Platform.OS === 'web'
      ? await import('./browser/browser-environment')
      : await import('./phone-environment');
  const environment = await createEnvironment(defaultDataSetName);
  await prepareDataSet(environment.services, environment.dataSetName);
  return environment;
}

const environmentPromise = loadEnvironment();

function LoadedApp(): ReactNode {
  const { services, systemScreens } = use(environmentPromise);
  return (
    <>
      <App services={services} />
      {systemScreens}
    </>
  );
}

export function DevApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
