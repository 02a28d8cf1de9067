import type { Reader } from '@/database/database';
import { listLogbookEntries } from '@/database/logbook';
import { getTrip } from '@/database/trips';
import { formatDateRange } from '@/domain/dates';
import type { LogbookEntry, LogbookFilter, LogbookFormat } from '@/domain/logbook';
import { RuleError } from '@/domain/rule-error';
import { formatCount } from '@/domain/text';
import { formatForeFlightCsv } from '@/reports/logbook/foreflight';
import { formatMyFlightbookCsv } from '@/reports/logbook/myflightbook';
import type { AppContext } from './app-context';
import { writeCsvFile } from './export-files';
import type { Outgoing } from './outgoing';

const CSV_FORMATTERS: Record<LogbookFormat, (entries: LogbookEntry[]) => string> = {
  ForeFlight: formatForeFlightCsv,
  MyFlightbook: formatMyFlightbookCsv,
};

async function describeScope(
  reader: Reader,
  { scope }: LogbookFilter,
): Promise<{ title: string; nameParts: string[] }> {
  if ('tripId' in scope) {
    const { tripNumber } = await getTrip(reader, scope.tripId);
    return { title: `trip ${tripNumber}`, nameParts: [tripNumber] };
  }
  const { firstDate, lastDate } = scope;
  return { title: formatDateRange(firstDate, lastDate), nameParts: [firstDate, 'to', lastDate] };
}

/** Writes the import file. Sending it records nothing, since the operator receives nothing. */
export async function createLogbookOutgoing(
  { database, services }: AppContext,
  filter: LogbookFilter,
  format: LogbookFormat,
): Promise<Outgoing> {
  const entries = await database.read((reader) => listLogbookEntries(reader, filter));
  if (entries.length === 0) throw new RuleError('There are no legs to export.');
  const { title, nameParts } = await database.read((reader) => describeScope(reader, filter));
  const text = CSV_FORMATTERS[format](entries);
  return {
    subject: `${format} logbook import: ${title}`,
    body: `${formatCount(entries.length, 'leg')} to import into ${format}. Times are UTC.`,
    files: [await writeCsvFile(services, [format, 'logbook', ...nameParts], text)],
    records: [],
  };
}
