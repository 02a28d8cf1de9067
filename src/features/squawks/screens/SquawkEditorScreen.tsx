import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSegmentedField } from '@/components/form/FormSegmentedField';
import { FormTextField } from '@/components/form/FormTextField';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { createOptions } from '@/components/ui/SegmentedControl';
import { getAircraft } from '@/database/aircraft';
import type { Reader } from '@/database/database';
import {
  deleteSquawk,
  findSquawk,
  getSquawkParent,
  listRecentSystems,
  saveSquawk,
} from '@/database/squawks';
import type { SquawkSeverity, SquawkStatus } from '@/domain/squawk';
import {
  getSquawkFormValues,
  listSystemSuggestions,
  type SquawkFormValues,
  squawkSchema,
} from '@/domain/squawk-form';
import { PhotoStrip } from '@/features/photos/components/PhotoStrip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { deleteUnusedPhotoFiles } from '@/operations/photo-cleanup';
import { useAppContext } from '@/providers/app-context';

const SEVERITY_OPTIONS = createOptions<SquawkSeverity>(['Info', 'Deferred', 'Grounding']);
const STATUS_OPTIONS = createOptions<SquawkStatus>(['Open', 'Closed']);

const SEVERITY_HINTS: Record<SquawkSeverity, string> = {
  Info: 'A note for maintenance and the next crew.',
  Deferred: 'The repair is put off, such as under the MEL.',
  Grounding: 'Shows as a red banner until it is closed.',
};

type Loaded = {
  values: SquawkFormValues;
  isStored: boolean;
  registration: string;
  recentSystems: string[];
};

type FieldProps = { form: AutosavedForm<SquawkFormValues> };

async function loadSquawk(reader: Reader, squawkId: string, parentId: string): Promise<Loaded> {
  const squawk = await findSquawk(reader, squawkId);
  const { aircraftId } = squawk ?? (await getSquawkParent(reader, parentId));
  return {
    values: getSquawkFormValues(squawk),
    isStored: squawk !== null,
    registration: (await getAircraft(reader, aircraftId)).registration,
    recentSystems: await listRecentSystems(reader),
  };
}

function SystemSuggestions(props: FieldProps & { recentSystems: string[] }): ReactNode {
  const { form, recentSystems } = props;
  const text = useWatch({ control: form.control, name: 'system' });
  const suggestions = listSystemSuggestions(text, recentSystems);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((system) => (
        <Chip key={system} label={system} onPress={() => form.commitValues({ system })} />
      ))}
    </ChipRow>
  );
}

function SeverityField({ form }: FieldProps): ReactNode {
  const severity = useWatch({ control: form.control, name: 'severity' });
  return (
    <FormSegmentedField
      form={form}
      name="severity"
      label="Severity"
      options={SEVERITY_OPTIONS}
      hint={SEVERITY_HINTS[severity]}
    />
  );
}

function SquawkForm(props: { source: LoadedForm<Loaded>; parentId: string }): ReactNode {
  const { source, parentId } = props;
  const { recordId: id, isStored, registration } = source;
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const form = useAutosavedForm(source, {
    createSchema: () => squawkSchema,
    describeDraft: ({ system }) => ({
      title: system.trim() ? `${system.trim()} squawk` : 'New squawk',
      parentId,
    }),
    write: async (transaction, parsed) => {
      const parent = await getSquawkParent(transaction, parentId);
      await saveSquawk(transaction, { id, ...parent, ...parsed });
    },
    discardUnstored: (transaction) => deleteSquawk(transaction, id),
  });

  const removeSquawk = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this squawk?',
      message:
        "Its photos go with it, and closed trips keep its text. This can't be undone. " +
        'If it was fixed, mark it Closed instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await form.discard((transaction) => deleteSquawk(transaction, id));
    navigation.goBack();
    await deleteUnusedPhotoFiles(context);
  }, "Couldn't delete the squawk.");

  return (
    <FormScreen form={form} title={isStored ? 'Squawk' : 'New squawk'} isWide>
      <Columns
        first={
          <Card title={registration}>
            <FormTextField
              form={form}
              name="system"
              label="System"
              placeholder="Type or pick one"
            />
            <SystemSuggestions form={form} recentSystems={source.recentSystems} />
            <FormTextField
              form={form}
              name="description"
              label="Description"
              placeholder="What you saw, and when"
              multiline
            />
          </Card>
        }
        second={
          <>
            <Card>
              <SeverityField form={form} />
              <FormSegmentedField
                form={form}
                name="status"
                label="Status"
                options={STATUS_OPTIONS}
              />
            </Card>
            <Card title="Photos">
              <PhotoStrip
                owner={{ kind: 'squawk', id }}
                onBeforeCapture={form.markEdited}
                onLeftEmpty={form.unmarkEdited}
              />
            </Card>
            {isStored && (
              <Button
                label="Delete squawk"
                icon="trash-outline"
                variant="danger"
                onPress={removeSquawk.run}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}

export function SquawkEditorScreen({ route }: ScreenProps<'SquawkEditor'>): ReactNode {
  const { squawkId, parentId } = route.params;
  return (
    <FormLoader
      title="Squawk"
      kind="squawk"
      recordId={squawkId}
      load={(reader) => loadSquawk(reader, squawkId, parentId)}
    >
      {(source) => <SquawkForm source={source} parentId={parentId} />}
    </FormLoader>
  );
}
