import type { ReactNode } from 'react';
import { FormLoader } from '@/components/form/FormLoader';
import { FormSegmentedField } from '@/components/form/FormSegmentedField';
import { FormSwitchRow } from '@/components/form/FormSwitchRow';
import { FormTextField } from '@/components/form/FormTextField';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { createOptions } from '@/components/ui/SegmentedControl';
import type { Reader } from '@/database/database';
import { findPilot, savePilot } from '@/database/people';
import { getSettings, updateSettings } from '@/database/settings';
import { type PilotFormValues, pilotSchema } from '@/domain/library-forms';
import type { ScreenProps } from '@/features/routes';
import { LibraryFormScreen } from '../components/LibraryFormScreen';

export function PilotEditorScreen({ route }: ScreenProps<'PilotEditor'>): ReactNode {
  const id = route.params.pilotId;

  async function loadPilot(
    reader: Reader,
  ): Promise<{ values: PilotFormValues; isStored: boolean }> {
    const pilot = await findPilot(reader, id);
    const values = {
      name: pilot?.name ?? '',
      certificateNumber: pilot?.certificateNumber ?? '',
      role: pilot?.role ?? 'Both',
      isOwnPilot: (await getSettings(reader)).ownPilotId === id,
    };
    return { values, isStored: pilot !== null };
  }

  return (
    <FormLoader title="Pilot" kind="pilot" recordId={id} load={loadPilot}>
      {(source) => (
        <LibraryFormScreen
          kind="pilot"
          source={source}
          schema={pilotSchema}
          write={async (transaction, { isOwnPilot, ...pilot }, changedFields) => {
            await savePilot(transaction, { id, ...pilot });
            if (changedFields.includes('isOwnPilot')) {
              await updateSettings(transaction, { ownPilotId: isOwnPilot ? id : null });
            }
          }}
        >
          {(form) => (
            <>
              <Card>
                <FormTextField form={form} name="name" label="Name" autoCapitalize="words" />
                <FormTextField
                  form={form}
                  name="certificateNumber"
                  label="Certificate number"
                  placeholder="Optional"
                  autoCapitalize="characters"
                />
                <FormSegmentedField
                  form={form}
                  name="role"
                  label="Flies as"
                  options={createOptions(['PIC', 'SIC', 'Both'] as const)}
                />
              </Card>
              <ListGroup>
                <FormSwitchRow
                  form={form}
                  name="isOwnPilot"
                  title="This is me"
                  subtitle="Your logbook export uses this pilot's seat."
                />
              </ListGroup>
            </>
          )}
        </LibraryFormScreen>
      )}
    </FormLoader>
  );
}
