import type { Control, FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import type { Database, Transaction } from '@/database/database';
import {
  createFormAutosave,
  type FormAutosave,
  type FormRules,
  type FormSource,
} from '@/operations/form-autosave';
import { showToast } from '@/providers/toast';

/** A stable object. Read values in render with useWatch or useController, through control. */
export type AutosavedForm<Values extends FieldValues> = {
  control: Control<Values>;
  getValues(): Values;
  /** Changes fields as typing does: saves the draft only. */
  setValues(changes: Partial<Values>): void;
  /** Changes fields as a picker or switch does: also writes the record if the form is valid. */
  commitValues(changes: Partial<Values>): void;
  /** Writes the record if the form is valid. */
  commit(): void;
  /** Shows the errors of the field and of other filled fields, then commits. */
  commitField(name: Path<Values>): void;
  /** Saves a draft even of untouched values, so that Done writes them. False means it failed. */
  markEdited(): Promise<boolean>;
  /** Reverses markEdited: deletes the draft unless a field has changed. */
  unmarkEdited(): void;
  /** Done: resolves true when everything is written, or else points to the first error. */
  submit(): Promise<boolean>;
  /** Drops unwritten input and ends saving. task, such as a delete, joins the transaction. */
  discard(task?: (transaction: Transaction) => Promise<void>): Promise<void>;
  /** Discards if requestConfirmation resolves true. Until then a blur writes no record. */
  discardIfConfirmed(requestConfirmation: () => Promise<boolean | null>): Promise<boolean>;
  retrySave(): void;
  /** Returns the cause of the last failed write, or null. */
  getSaveError(): unknown;
  /** True while the input that the editor opened with is still unwritten. */
  isUnfinished(): boolean;
  /** Calls listener when getSaveError or isUnfinished may have changed. */
  subscribeToStatus(listener: () => void): () => void;
};

type FormParts<Values extends FieldValues, Parsed> = {
  form: AutosavedForm<Values>;
  setRules(rules: FormRules<Values, Parsed>): void;
  /** Starts saving drafts. Returns the function that stops it. */
  connect(): () => void;
};

/** Joins react-hook-form, which holds values and field errors, to the autosave. */
export function createAutosavedForm<Values extends FieldValues, Parsed>(
  fields: UseFormReturn<Values>,
  database: Database,
  source: FormSource<Values>,
  rules: FormRules<Values, Parsed>,
  onSaveError: (error: unknown, retry: () => void) => void,
): FormParts<Values, Parsed> {
  let saveError: unknown = null;
  let isUnfinished = source.draftValues !== null;
  let isDiscardPending = false;
  const statusListeners = new Set<() => void>();

  const fieldNames = Object.keys(source.values) as Path<Values>[];

  function getValues(): Values {
    return { ...fields.getValues() };
  }

  const autosave: FormAutosave<Values, Parsed> = createFormAutosave({
    database,
    source,
    rules,
    getValues,
    onErrorChange: (error) => {
      saveError = error;
      isUnfinished &&= autosave.hasChanges();
      statusListeners.forEach((listener) => listener());
      if (error !== null) onSaveError(error, retrySave);
    },
  });

  function retrySave(): void {
    void autosave.retryWrites();
  }

  function commitForm(): void {
    if (!isDiscardPending) void autosave.writeRecord('automatic');
  }

  async function discardIfConfirmed(
    requestConfirmation: () => Promise<boolean | null>,
  ): Promise<boolean> {
    isDiscardPending = true;
    try {
      if (!(await requestConfirmation())) return false;
      await autosave.discard();
      return true;
    } finally {
      isDiscardPending = false;
    }
  }

  function setValues(changes: Partial<Values>): void {
    for (const [name, value] of Object.entries(changes)) {
      fields.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>);
    }
  }

  function listFilledFields(): Path<Values>[] {
    const values = getValues();
    return fieldNames.filter((name) => values[name] !== '' && values[name] !== null);
  }

  async function submitForm(): Promise<boolean> {
    if (await autosave.writeRecord('done')) return true;
    const isValid = await fields.trigger(undefined, { shouldFocus: true });
    if (!isValid) showToast({ message: 'Check the highlighted fields.', tone: 'warning' });
    return false;
  }

  function connectForm(): () => void {
    if (source.draftValues) {
      void fields.trigger();
      // No later write would delete a draft that equals its record.
      if (!autosave.hasChanges()) void autosave.saveDraft();
    }
    return fields.subscribe({
      formState: { values: true },
      callback: () => {
        void autosave.saveDraft();
        const invalidFields = fieldNames.filter((name) => fields.getFieldState(name).invalid);
        if (invalidFields.length > 0) void fields.trigger(invalidFields);
      },
    });
  }

  return {
    connect: connectForm,
    setRules: autosave.setRules,
    form: {
      control: fields.control,
      getValues,
      setValues,
      commitValues: (changes) => {
        setValues(changes);
        void fields.trigger(listFilledFields());
        commitForm();
      },
      commit: commitForm,
      commitField: (name) => {
        if (autosave.hasChanges()) void fields.trigger([name, ...listFilledFields()]);
        commitForm();
      },
      markEdited: () => {
        autosave.markEdited();
        return autosave.saveDraft();
      },
      unmarkEdited: () => {
        autosave.unmarkEdited();
        void autosave.saveDraft();
      },
      submit: submitForm,
      discard: autosave.discard,
      discardIfConfirmed,
      retrySave,
      getSaveError: () => saveError,
      isUnfinished: () => isUnfinished,
      subscribeToStatus: (listener) => {
        statusListeners.add(listener);
        return () => statusListeners.delete(listener);
      },
    },
  };
}
