import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MetricRow } from '@/components/ui/MetricRow';
import type { TrendSummary } from '@/database/trend-export';
import type { AircraftDetails } from '@/domain/aircraft';
import { formatDateRange, getUtcDate } from '@/domain/dates';
import { formatDecimal } from '@/domain/decimal';
import { joinDetails } from '@/domain/text';

type Props = { aircraft: AircraftDetails; summary: TrendSummary | undefined };

function describeDates({ firstTakenAt, lastTakenAt }: TrendSummary): string {
  if (firstTakenAt === null || lastTakenAt === null) return 'No readings';
  return formatDateRange(getUtcDate(firstTakenAt), getUtcDate(lastTakenAt));
}

function createMetric(singular: string, count?: number): { label: string; value: string } {
  return {
    label: count === 1 ? singular : `${singular}s`,
    value: count === undefined ? '–' : formatDecimal(count, 0),
  };
}

/** summary is undefined while it loads. */
export function TrendExportSummary({ aircraft, summary }: Props): ReactNode {
  return (
    <Card isTinted>
      <View>
        <AppText variant="title">{aircraft.registration}</AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(aircraft.type, summary && describeDates(summary))}
        </AppText>
      </View>
      <Divider isOnTint />
      <MetricRow
        metrics={[
          createMetric('Reading', summary?.entryCount),
          createMetric('Engine row', summary?.readingCount),
          createMetric('Trip', summary?.tripCount),
        ]}
      />
    </Card>
  );
}
