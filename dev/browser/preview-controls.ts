import type { AppContext } from '@/operations/app-context';
import { saveNavigationState } from '@/operations/navigation-state';
import { openAppContext } from '@/operations/open-app-context';
import { savePhoto } from '@/operations/save-photo';
import type { Services } from '@/services/services';
import * as fixtures from '../fixtures';
import { loadSampleImage } from '../sample/sample-images';
import { createFontScaleSetter } from './font-scale';

export type PreviewControls = {
  services: Services;
  fixtures: typeof fixtures;
  savePhoto: typeof savePhoto;
  loadSampleImage: typeof loadSampleImage;
  saveNavigationState: typeof saveNavigationState;
  setFontScale(fontScale: number): void;
  /** Opens the data set outside the app, which sees the changes after a reload. */
  openContext(): Promise<AppContext>;
};

declare global {
  /** Lets end-to-end tests and the browser console steer the fakes and add records. */
  var preview: PreviewControls;
}

export function createPreviewControls(services: Services): PreviewControls {
  return {
    services,
    fixtures,
    savePhoto,
    loadSampleImage,
    saveNavigationState,
    setFontScale: createFontScaleSetter(),
    openContext: () => openAppContext(services),
  };
}
