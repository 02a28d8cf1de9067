import type { ReactNode } from 'react';
import { FormLoader } from '@/components/form/FormLoader';
import { FormSwitchRow } from '@/components/form/FormSwitchRow';
import { FormTextField } from '@/components/form/FormTextField';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import type { Reader } from '@/database/database';
import { findPaymentType, savePaymentType } from '@/database/expense-types';
import { type PaymentTypeFormValues, paymentTypeSchema } from '@/domain/library-forms';
import type { ScreenProps } from '@/features/routes';
import { LibraryFormScreen } from '../components/LibraryFormScreen';

export function PaymentTypeEditorScreen({ route }: ScreenProps<'PaymentTypeEditor'>): ReactNode {
  const id = route.params.typeId;

  async function loadType(
    reader: Reader,
  ): Promise<{ values: PaymentTypeFormValues; isStored: boolean }> {
    const type = await findPaymentType(reader, id);
    const values = { name: type?.name ?? '', isReimbursed: type?.isReimbursed ?? false };
    return { values, isStored: type !== null };
  }

  return (
    <FormLoader title="Payment type" kind="paymentType" recordId={id} load={loadType}>
      {(source) => (
        <LibraryFormScreen
          kind="paymentType"
          source={source}
          schema={paymentTypeSchema}
          write={(transaction, type) => savePaymentType(transaction, { id, ...type })}
        >
          {(form) => (
            <>
              <Card>
                <FormTextField form={form} name="name" label="Name" />
              </Card>
              <ListGroup>
                <FormSwitchRow
                  form={form}
                  name="isReimbursed"
                  title="Owed to me"
                  subtitle="Counts toward “Due to pilot”. Expenses you already logged stay as they are."
                />
              </ListGroup>
            </>
          )}
        </LibraryFormScreen>
      )}
    </FormLoader>
  );
}
