import type { ImageFile } from '@/services/image-processor';
import { Asset } from 'expo-asset';

const ASSET_MODULES = {
  fuel: require('./images/fuel.jpg') as number,
  handling: require('./images/handling.jpg') as number,
  hotel: require('./images/hotel.jpg') as number,
  catering: require('./images/catering.jpg') as number,
  gear: require('./images/gear.jpg') as number,
  taxi: require('./images/taxi.jpg') as number,
};

export type SampleImageName = keyof typeof ASSET_MODULES;

export async function loadSampleImage(name: SampleImageName): Promise<ImageFile> {
  const asset = await Asset.fromModule(ASSET_MODULES[name]).downloadAsync();
  return { uri: asset.localUri ?? asset.uri, width: 720, height: 1040 };
}
