import type { TripContents } from '@/domain/trip-changes';
import type { Reader, SqlRow } from './database';

export async function getTripContents(reader: Reader, tripId: string): Promise<TripContents> {
  const row = await reader.getOne<SqlRow<TripContents>>(
    `SELECT (SELECT count(*) FROM legs WHERE trip_id = :tripId) AS legCount,
       (SELECT count(*) FROM expenses WHERE trip_id = :tripId) AS expenseCount,
       (SELECT count(DISTINCT entry_id) FROM trend_readings WHERE trip_id = :tripId)
         AS trendEntryCount,
       (SELECT count(*) FROM checklist_results WHERE trip_id = :tripId) AS checklistResultCount,
       count(*) AS squawkCount,
       count(*) FILTER (WHERE status = 'Open') AS openSquawkCount,
       count(*) FILTER (WHERE status = 'Closed' AND coalesce(closing_trip_id, :tripId) = :tripId)
         AS resolvedSquawkCount,
       (SELECT count(*) FROM share_events WHERE trip_id = :tripId) AS shareEventCount,
       (SELECT count(*) FROM trip_payments WHERE trip_id = :tripId) AS paymentCount,
       (SELECT count(*) FROM form_drafts WHERE parent_id = :tripId AND kind IN ('leg', 'trendEntry'))
         AS unfinishedEntryCount,
       EXISTS (SELECT 1 FROM trip_counters WHERE trip_id = :tripId AND kind = 'baseline')
         AS hasOverride,
       EXISTS (SELECT 1 FROM trip_counters WHERE trip_id = :tripId AND kind = 'correction'
         AND (hour_tenths <> 0 OR cycles <> 0)) AS hasCorrections
     FROM squawks WHERE trip_id = :tripId`,
    { tripId },
  );
  return { ...row, hasOverride: row.hasOverride === 1, hasCorrections: row.hasCorrections === 1 };
}
