import type { FormDraft } from '@/domain/form-draft';
import { useAppNavigation } from './routes';

/** Returns a function that opens the editor of a draft, or of the record with the same key. */
export function useOpenEditor(): (draft: Omit<FormDraft, 'title'>) => void {
  const navigation = useAppNavigation();

  return ({ kind, recordId, parentId }) => {
    function getParentId(): string {
      if (parentId === null) throw new Error(`Draft ${recordId} of kind ${kind} has no parentId`);
      return parentId;
    }

    switch (kind) {
      case 'aircraft':
        return navigation.navigate('AircraftEditor', { aircraftId: recordId });
      case 'pilot':
        return navigation.navigate('PilotEditor', { pilotId: recordId });
      case 'passenger':
        return navigation.navigate('PassengerEditor', { passengerId: recordId });
      case 'expenseType':
        return navigation.navigate('ExpenseTypeEditor', { typeId: recordId });
      case 'paymentType':
        return navigation.navigate('PaymentTypeEditor', { typeId: recordId });
      case 'checklistItem':
        return navigation.navigate('ChecklistItemEditor', {
          aircraftId: getParentId(),
          itemId: recordId,
        });
      case 'trip':
        return navigation.navigate('Trip', { tripId: recordId }, { pop: true });
      case 'beginValues':
        return navigation.navigate('BeginValues', { tripId: recordId });
      case 'endValues':
        return navigation.navigate('CloseTrip', { tripId: recordId });
      case 'leg':
        return navigation.navigate('LegEditor', { tripId: getParentId(), legId: recordId });
      case 'squawk':
        return navigation.navigate('SquawkEditor', { squawkId: recordId, parentId: getParentId() });
      case 'trendEntry':
        return navigation.navigate('TrendEntry', { tripId: getParentId(), entryId: recordId });
      case 'expense':
        return navigation.navigate('ExpenseEditor', { expenseId: recordId, tripId: parentId });
    }
  };
}
