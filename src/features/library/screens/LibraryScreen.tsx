import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/features/routes';
import { LibraryKindRow } from '../components/LibraryKindRow';

export function LibraryScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Library" isTab>
      <SectionHeader title="Fleet" />
      <ListGroup>
        <LibraryKindRow kind="aircraft" />
        <ListRow
          icon="checkbox-outline"
          title="Checklists"
          subtitle="Postflight items for each tail"
          aria-label="Checklists"
          onPress={() => navigation.navigate('Checklists')}
        />
      </ListGroup>
      <SectionHeader title="People" />
      <ListGroup>
        <LibraryKindRow kind="pilot" />
        <LibraryKindRow kind="passenger" />
      </ListGroup>
      <SectionHeader title="Money" />
      <ListGroup>
        <LibraryKindRow kind="expenseType" />
        <LibraryKindRow kind="paymentType" />
      </ListGroup>
    </Screen>
  );
}
