import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { StoragePath } from '../file-storage';
import type { PageLayout, Printer } from '../printer';
import { getDeviceFile } from './file-storage';

async function printToFile(html: string, { width, height, margin }: PageLayout): Promise<string> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without textZoom, Android scales the report's text by the system font size.
  const platformOptions = Platform.OS === 'ios' ? { margins } : { textZoom: 100 };
  const { uri } = await printToFileAsync({ html, width, height, ...platformOptions });
  return uri;
}

async function previewPdf(path: StoragePath): Promise<void> {
  try {
    await printAsync({ uri: getDeviceFile(path).uri });
  } catch (error) {
    // iOS rejects when the preview is closed without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export function createDevicePrinter(): Printer {
  return { needsCssMargins: Platform.OS === 'android', printToFile, previewPdf };
}
