import uniqBy from 'lodash/uniqBy';
import { listTrendExportRows } from '@/database/trend-export';
import { formatDateRange, getUtcDate } from '@/domain/dates';
import { RuleError } from '@/domain/rule-error';
import { joinDetails } from '@/domain/text';
import type { TrendFilter } from '@/domain/trend-export';
import { createTrendCsv } from '@/reports/trend-csv';
import type { AppContext } from './app-context';
import { writeCsvFile } from './export-files';
import type { Outgoing } from './outgoing';

/** Writes the manufacturer's spreadsheet. A send is recorded on each trip that it covers. */
export async function createTrendOutgoing(
  { database, services }: AppContext,
  filter: TrendFilter,
): Promise<Outgoing> {
  const rows = await database.read((reader) => listTrendExportRows(reader, filter));
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) throw new RuleError('There are no trend readings to send.');

  const { registration, type, serial, tripNumber } = lastRow;
  const [firstDate, lastDate] = [getUtcDate(firstRow.takenAt), getUtcDate(lastRow.takenAt)];
  const dates = formatDateRange(firstDate, lastDate);
  const scopeParts = filter.tripId ? [tripNumber] : [firstDate, 'to', lastDate];
  const file = await writeCsvFile(
    services,
    [registration, ...scopeParts, 'engine trend'],
    createTrendCsv(rows, lastRow),
  );
  const aircraftText = joinDetails(registration, type, serial && `S/N ${serial}`);
  return {
    subject: `${registration} engine trend data, ${dates}`,
    body: `Engine trend data attached.\n\n${aircraftText}\n${dates}`,
    files: [file],
    records: uniqBy(rows, (row) => row.tripId).map((row) => ({
      tripId: row.tripId,
      revision: row.tripRevision,
      formats: ['Trend'],
    })),
  };
}
