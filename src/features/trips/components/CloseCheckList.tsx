import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { listOpenEntries } from '@/domain/checklist';
import type { CloseCheck, CloseCheckTarget } from '@/domain/close-checks';
import { formatCount } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useOpenEditor } from '@/features/use-open-editor';
import { useServices } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';

/** The blockers and warnings of a close, each with a link to its fix. */
export function CloseCheckList(props: { sheet: TripSheet; checks: CloseCheck[] }): ReactNode {
  const { sheet, checks } = props;
  const tripId = sheet.id;
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const { createId } = useServices();
  const openItemCount = listOpenEntries(sheet.checklist).length;
  if (checks.length === 0 && openItemCount === 0) return null;

  function openFix(target: CloseCheckTarget): void {
    switch (target.kind) {
      case 'newLeg':
        return navigation.navigate('LegEditor', { tripId, legId: createId() });
      case 'leg':
        return navigation.navigate('LegEditor', { tripId, legId: target.legId });
      case 'tripHeader':
        return navigation.popTo('Trip', { tripId, opensDetails: true });
      case 'draft':
        return openEditor(target.draft);
    }
  }

  const itemCountText = formatCount(sheet.checklist.length, 'postflight item');
  return (
    <View style={styles.list}>
      {checks.map(({ isBlocking, message, target }, index) => (
        <Banner
          key={index}
          tone={isBlocking ? 'danger' : 'warning'}
          message={message}
          action={{
            label: isBlocking ? 'Fix' : 'Review',
            accessibilityLabel: `${isBlocking ? 'Fix' : 'Review'}: ${message}`,
            onPress: () => openFix(target),
          }}
        />
      ))}
      {openItemCount > 0 && (
        <Banner
          tone="warning"
          message={`${openItemCount} of ${itemCountText} ${openItemCount === 1 ? 'is' : 'are'} open.`}
          action={{
            label: 'Review',
            accessibilityLabel: 'Review the postflight checklist',
            onPress: () => navigation.navigate('Postflight', { tripId }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
