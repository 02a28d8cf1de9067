import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type * as yup from 'yup';
import type { Database, Transaction } from '@/database/database';
import { deleteDraft, saveDraft } from '@/database/form-drafts';
import type { FormDraft } from '@/domain/form-draft';

/** What an editor read when it opened. */
export type FormSource<Values> = Pick<FormDraft, 'kind' | 'recordId'> & {
  /** The record as form values, or the defaults of a new record. */
  values: Values;
  isStored: boolean;
  draftValues: Partial<Values> | null;
};

/** Values is a flat object of what is typed and picked. Parsed is the output of its schema. */
export type FormRules<Values, Parsed> = {
  createSchema(values: Values): yup.Schema<Parsed>;
  describeDraft(values: Values): Pick<FormDraft, 'title' | 'parentId'>;
  write(transaction: Transaction, parsed: Parsed, changedFields: (keyof Values)[]): Promise<void>;
  /** When true, the input stays a draft until Done. */
  requiresDone?(changedFields: (keyof Values)[], isStored: boolean): boolean;
  /** Deletes what belongs to a record that was never written, such as its photos. */
  discardUnstored?(transaction: Transaction): Promise<void>;
};

export type FormAutosave<Values, Parsed> = {
  setRules(rules: FormRules<Values, Parsed>): void;
  hasChanges(): boolean;
  /** Treats the values as edited even if they equal the defaults. */
  markEdited(): void;
  /** Reverses markEdited. Values that differ from the defaults still count as changes. */
  unmarkEdited(): void;
  /** Resolves false when the write failed. */
  saveDraft(): Promise<boolean>;
  /** Writes the record when it has valid changes. Resolves true when nothing is left unwritten. */
  writeRecord(trigger: 'automatic' | 'done'): Promise<boolean>;
  /** Repeats the writes that failed, a Done included. */
  retryWrites(): Promise<void>;
  /** Deletes the draft, runs task in the same transaction, and ends all further saving. */
  discard(task?: (transaction: Transaction) => Promise<void>): Promise<void>;
};

type Options<Values, Parsed> = {
  database: Database;
  source: FormSource<Values>;
  rules: FormRules<Values, Parsed>;
  getValues(): Values;
  /** Receives the cause of a failed write, and null once the input is safe again. */
  onErrorChange(error: unknown): void;
};

function listDifferentFields<Values extends object>(
  values: Values,
  bases: Values[],
): (keyof Values)[] {
  return (Object.keys(values) as (keyof Values)[]).filter((name) =>
    bases.some((base) => !isEqual(values[name], base[name])),
  );
}

export function createFormAutosave<Values extends object, Parsed>(
  options: Options<Values, Parsed>,
): FormAutosave<Values, Parsed> {
  const { database, source, getValues, onErrorChange } = options;
  const key = { kind: source.kind, recordId: source.recordId };
  let { rules } = options;
  let written = { values: source.values, isStored: source.isStored };
  let pendingWrite: { values: Values; result: Promise<boolean> } | null = null;
  let isMarkedEdited = source.draftValues !== null && !source.isStored;
  let hasRecordWriteFailed = false;
  let valuesAtDone: Values | null = null;
  let isDiscarded = false;

  /** Includes the fields of a pending write, since that write may still fail. */
  function listChangedFields(values: Values): (keyof Values)[] {
    const bases = pendingWrite ? [written.values, pendingWrite.values] : [written.values];
    return listDifferentFields(values, bases);
  }

  function hasChanges(): boolean {
    return !isDiscarded && (isMarkedEdited || listChangedFields(getValues()).length > 0);
  }

  /** Saves values as the draft, or deletes the draft if they are written. True means saved. */
  async function replaceDraft(transaction: Transaction, values: Values): Promise<boolean> {
    const changedFields = listDifferentFields(values, [written.values]);
    if (!isMarkedEdited && changedFields.length === 0) {
      await deleteDraft(transaction, key);
      return false;
    }
    // The draft of a stored record holds only its changes, so other fields stay current.
    const draftValues = written.isStored ? pick(values, changedFields) : values;
    await saveDraft(transaction, { ...key, ...rules.describeDraft(values) }, draftValues);
    return true;
  }

  async function saveCurrentDraft(): Promise<boolean> {
    if (isDiscarded) return true;
    const values = getValues();
    const precedingWrite = pendingWrite?.result;
    try {
      const hasDraft = await database.write(
        async (transaction) => {
          // precedingWrite has left the queue, and its outcome decides what is still unwritten.
          await precedingWrite;
          return replaceDraft(transaction, values);
        },
        { isSilent: true },
      );
      hasRecordWriteFailed &&= hasDraft;
      if (!hasRecordWriteFailed) onErrorChange(null);
      return true;
    } catch (error) {
      onErrorChange(error);
      return false;
    }
  }

  async function writeValues(values: Values, parsed: Parsed): Promise<boolean> {
    const changedFields = listChangedFields(values);
    const { write } = rules;
    try {
      await database.write(async (transaction) => {
        await deleteDraft(transaction, key);
        await write(transaction, parsed, changedFields);
      });
      written = { values, isStored: true };
      isMarkedEdited = false;
      hasRecordWriteFailed = false;
      onErrorChange(null);
      return true;
    } catch (error) {
      hasRecordWriteFailed = true;
      onErrorChange(error);
      return false;
    } finally {
      if (pendingWrite?.values === values) pendingWrite = null;
    }
  }

  async function writeRecord(trigger: 'automatic' | 'done'): Promise<boolean> {
    const values = getValues();
    if (trigger === 'done') valuesAtDone = values;
    if (pendingWrite && isEqual(pendingWrite.values, values)) return pendingWrite.result;
    if (!hasChanges()) return true;
    const requiresDone = rules.requiresDone?.(listChangedFields(values), written.isStored);
    if (requiresDone && trigger !== 'done') return false;
    const schema = rules.createSchema(values);
    if (!schema.isValidSync(values)) return false;

    const result = writeValues(values, schema.validateSync(values));
    pendingWrite = { values, result };
    return result;
  }

  async function discardInput(task?: (transaction: Transaction) => Promise<void>): Promise<void> {
    isDiscarded = true;
    try {
      await pendingWrite?.result;
      await database.write(async (transaction) => {
        await deleteDraft(transaction, key);
        if (!written.isStored) await rules.discardUnstored?.(transaction);
        await task?.(transaction);
      });
      onErrorChange(null);
    } catch (error) {
      isDiscarded = false;
      throw error;
    }
  }

  return {
    setRules: (nextRules) => {
      rules = nextRules;
    },
    hasChanges,
    markEdited: () => {
      isMarkedEdited = true;
    },
    unmarkEdited: () => {
      isMarkedEdited = false;
    },
    saveDraft: saveCurrentDraft,
    writeRecord,
    retryWrites: async () => {
      await saveCurrentDraft();
      await writeRecord(isEqual(valuesAtDone, getValues()) ? 'done' : 'automatic');
    },
    discard: discardInput,
  };
}
