import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { getCompletionTime, listOpenEntries } from '@/domain/checklist';
import { formatUtcDateTime } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { useColors } from '@/theme/theme-context';

/** sheet.checklist must not be empty. */
export function PostflightSummary({ sheet }: { sheet: TripSheet }): ReactNode {
  const colors = useColors();
  const { checklist } = sheet;
  const doneCount = checklist.length - listOpenEntries(checklist).length;
  const completedAt = getCompletionTime(checklist);
  const openText =
    sheet.status === 'Draft' ? `Trip ${sheet.tripNumber}` : 'Closed with open checklist';
  return (
    <Card isTinted>
      <View>
        <AppText variant="title" isTabular>
          {doneCount} of {checklist.length} done
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(
            sheet.aircraft.registration,
            completedAt === null ? openText : `Completed ${formatUtcDateTime(completedAt)}`,
          )}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.tintBorder }]}>
        <View
          style={{
            width: `${(100 * doneCount) / checklist.length}%`,
            backgroundColor: completedAt === null ? colors.accent : colors.success,
          }}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
