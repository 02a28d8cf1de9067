import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode, useId } from 'react';
import type { Reader } from '@/database/database';
import { getDraftValues } from '@/database/form-drafts';
import type { FormKind } from '@/domain/form-draft';
import type { FormSource } from '@/operations/form-autosave';
import { useDatabase } from '@/providers/app-context';
import { LoadState } from '../ui/LoadState';
import { Screen } from '../ui/Screen';

type LoadedRecord = { values: object; isStored: boolean };

/** The result of a FormLoader's load function, with the stored draft. */
export type LoadedForm<Loaded extends LoadedRecord> = Loaded & FormSource<Loaded['values']>;

type Props<Loaded extends LoadedRecord> = {
  title: string;
  kind: FormKind;
  recordId: string;
  /** Returns the form values, and anything else that the editor reads once. */
  load(reader: Reader): Promise<Loaded>;
  children(source: LoadedForm<Loaded>): ReactNode;
};

/** Reads a record and its draft once per mount. A cached copy could overwrite newer values. */
export function FormLoader<Loaded extends LoadedRecord>(props: Props<Loaded>): ReactNode {
  const { title, kind, recordId, load, children } = props;
  const database = useDatabase();
  const query = useQuery({
    queryKey: ['form', useId(), kind, recordId],
    gcTime: 0,
    queryFn: () =>
      database.read(async (reader) => ({
        ...(await load(reader)),
        kind,
        recordId,
        draftValues: await getDraftValues<Loaded['values']>(reader, { kind, recordId }),
      })),
  });

  if (query.data) return <Fragment key={recordId}>{children(query.data)}</Fragment>;
  return (
    <Screen title={title}>
      <LoadState query={query} />
    </Screen>
  );
}
