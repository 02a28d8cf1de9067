import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MetricRow } from '@/components/ui/MetricRow';
import { formatDecimal } from '@/domain/decimal';
import { formatOptionalHours } from '@/domain/duration';
import type { LogbookTotals } from '@/domain/logbook';
import { formatCount } from '@/domain/text';

function describeTotals(totals: LogbookTotals | undefined): string {
  if (!totals || totals.legCount > 0) return 'Block time, Out to In, by your seat on each trip.';
  if (totals.omittedLegCount > 0) return 'Nothing to export yet. Open a leg below to fix it.';
  return 'No legs to export. Add a leg, or choose other dates.';
}

/** totals is undefined while it loads. */
export function LogbookTotalsCard({ totals }: { totals: LogbookTotals | undefined }): ReactNode {
  return (
    <Card isTinted>
      <MetricRow
        metrics={[
          { label: 'Legs', value: totals ? formatDecimal(totals.legCount, 0) : '–' },
          { label: 'PIC hours', value: formatOptionalHours(totals?.picHourTenths ?? null) },
          { label: 'SIC hours', value: formatOptionalHours(totals?.sicHourTenths ?? null) },
        ]}
      />
      <Divider isOnTint />
      <AppText variant="caption" color="muted" align="center">
        {describeTotals(totals)}
      </AppText>
      {totals && totals.legCount > 0 && totals.omittedLegCount > 0 && (
        <AppText variant="captionStrong" color="warning" align="center">
          {`Leaves out ${formatCount(totals.omittedLegCount, 'leg')}, listed below.`}
        </AppText>
      )}
    </Card>
  );
}
