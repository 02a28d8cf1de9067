import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import type { LibraryKind } from '@/database/library';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import type { FormRules, FormSource } from '@/operations/form-autosave';
import { LIBRARY_LABELS } from '../library-labels';
import { LibraryEntryActions } from './LibraryEntryActions';

type Props<Values extends { name: string }, Parsed> = {
  kind: LibraryKind;
  source: FormSource<Values>;
  schema: ReturnType<FormRules<Values, Parsed>['createSchema']>;
  write: FormRules<Values, Parsed>['write'];
  children(form: AutosavedForm<Values>): ReactNode;
};

/** The editor of a Library record that is known by its name. */
export function LibraryFormScreen<Values extends { name: string }, Parsed>(
  props: Props<Values, Parsed>,
): ReactNode {
  const { kind, source, schema, write, children } = props;
  const { singular } = LIBRARY_LABELS[kind];
  const form = useAutosavedForm(source, {
    createSchema: () => schema,
    describeDraft: (values) => ({ title: values.name.trim() || `New ${singular}`, parentId: null }),
    write,
  });

  return (
    <FormScreen form={form} title={`${source.isStored ? 'Edit' : 'New'} ${singular}`}>
      {children(form)}
      {source.isStored && <LibraryEntryActions form={form} kind={kind} id={source.recordId} />}
    </FormScreen>
  );
}
