import type { ReactNode } from 'react';
import type { MenuItem } from '@/components/overlay/MenuSheet';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { IconButton } from '@/components/ui/IconButton';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useReopenTrip } from '../hooks/use-reopen-trip';

export function TripMenuButton(props: { sheet: TripSheet; onDelete(): void }): ReactNode {
  const { sheet, onDelete } = props;
  const { id: tripId, aircraftId } = sheet;
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();
  const reopenTrip = useReopenTrip();
  const isClosed = sheet.status !== 'Draft';

  const items: (MenuItem | false)[] = [
    sheet.legs.length > 0 && {
      label: 'Export to logbook',
      detail: 'ForeFlight or MyFlightbook',
      icon: 'book-outline',
      onPress: () => navigation.navigate('LogbookExport', { tripId }),
    },
    isClosed &&
      sheet.trendReadings.length > 0 && {
        label: 'Send trend data',
        detail: 'A spreadsheet for the engine manufacturer',
        icon: 'pulse-outline',
        onPress: () => navigation.navigate('TrendExport', { aircraftId, tripId }),
      },
    isClosed && {
      label: 'Reopen trip',
      detail: 'Change its legs, crew or totals',
      icon: 'lock-open-outline',
      onPress: () => reopenTrip.run(tripId),
    },
    { label: 'Delete trip', icon: 'trash-outline', tone: 'danger', onPress: onDelete },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Trip actions"
      onPress={() =>
        showMenu({
          title: `Trip ${sheet.tripNumber}`,
          items: items.filter((item) => item !== false),
        })
      }
    />
  );
}
