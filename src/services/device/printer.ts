// NOT_BUILT
import type { Printer } from '../printer';

export function createDevicePrinter(): Printer {
  return {} as Printer;
}
