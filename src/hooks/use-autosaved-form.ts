import { yupResolver } from '@hookform/resolvers/yup';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { AppState } from 'react-native';
import type { AnyObjectSchema } from 'yup';
import { describeError } from '@/domain/rule-error';
import { recordError } from '@/operations/crash-log';
import type { FormRules, FormSource } from '@/operations/form-autosave';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { type AutosavedForm, createAutosavedForm } from './autosaved-form';

/**
 * The form of every editor. Each change saves a draft. The record is written when the form is
 * valid: on blur, on Done, on leaving the screen and on going to the background.
 */
export function useAutosavedForm<Values extends FieldValues, Parsed>(
  source: FormSource<Values>,
  rules: FormRules<Values, Parsed>,
): AutosavedForm<Values> {
  const context = useAppContext();
  const navigation = useNavigation();
  const fields = useForm<Values>({
    defaultValues: { ...source.values, ...source.draftValues } as DefaultValues<Values>,
    resolver: (values, resolverContext, options) => {
      const schema = rules.createSchema(values) as unknown as AnyObjectSchema;
      return yupResolver(schema, undefined, { raw: true })(values, resolverContext, options);
    },
  });
  const [{ form, setRules, connect }] = useState(() =>
    createAutosavedForm(fields, context.database, source, rules, (error, retry) => {
      void recordError(context, error);
      // FormScreen shows the error while the editor is on screen.
      if (navigation.isFocused()) return;
      showToast({
        message: describeError(error, "Couldn't save your last entry."),
        tone: 'danger',
        action: { label: 'Retry', onPress: retry },
      });
    }),
  );

  useEffect(() => setRules(rules), [setRules, rules]);
  useEffect(() => connect(), [connect]);
  useFocusEffect(useCallback(() => form.commit, [form]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') form.commit();
    });
    return () => subscription.remove();
  }, [form]);

  return form;
}
