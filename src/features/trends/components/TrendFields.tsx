import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Banner, type BannerAction } from '@/components/ui/Banner';
import { FieldRow } from '@/components/ui/FieldRow';
import { Touchable } from '@/components/ui/Touchable';
import type { TrendParameter } from '@/domain/trend';
import { toggleSign, type TrendFieldName, type TrendFormValues } from '@/domain/trend-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { typography } from '@/theme/typography';

type TrendForm = AutosavedForm<TrendFormValues>;

/** A parameter with the form value that holds its text. */
type TrendField = TrendParameter<string> & { name: TrendFieldName };

type FieldProps = { form: TrendForm; field: TrendField };

/** Sits beside the field's label. The iOS number pads have no minus key. */
function SignButton({ form, field }: FieldProps): ReactNode {
  const backgroundColor = useColors().tint;
  const labelHeight = typography.captionStrong.lineHeight * useWindowLayout().fontScale;
  return (
    <Touchable
      aria-label={`Change sign of ${field.label}`}
      onPress={() => form.commitValues({ [field.name]: toggleSign(form.getValues()[field.name]) })}
      style={[styles.signTarget, { top: (labelHeight - sizes.touchTarget) / 2 }]}
    >
      <View style={[styles.sign, { backgroundColor }]}>
        <AppText variant="chip" color="accent">
          +/−
        </AppText>
      </View>
    </Touchable>
  );
}

function TrendInput({ form, field }: FieldProps): ReactNode {
  const isSignedTemperature = field.unit === '°C' && field.minimum < 0;
  return (
    <View>
      <FormTextField
        form={form}
        name={field.name}
        label={field.label}
        unit={field.unit}
        inputMode={field.fractionDigits > 0 ? 'decimal' : 'numeric'}
        isErrorHidden
      />
      {isSignedTemperature && <SignButton form={form} field={field} />}
    </View>
  );
}

type ErrorProps = { form: TrendForm; name: TrendFieldName; title?: string; action?: BannerAction };

/** The error of one field, which need not be on screen. */
export function TrendFieldError({ form, name, title, action }: ErrorProps): ReactNode {
  const { errors } = useFormState({ control: form.control, name, exact: true });
  const message = errors[name]?.message;
  if (!message) return null;
  return <Banner tone="danger" title={title} message={message} action={action} />;
}

type GridProps = { form: TrendForm; fields: TrendField[]; maxColumnCount: 2 | 3 };

/** A grid of number fields. They are too narrow for a message, so errors follow their row. */
export function TrendFields({ form, fields, maxColumnCount }: GridProps): ReactNode {
  const { isNarrow, isStacked, fontScale } = useWindowLayout();
  const columnCount = isNarrow || fontScale > 1 ? 2 : maxColumnCount;
  return chunk(fields, isStacked ? 1 : columnCount).map((rowFields, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      <FieldRow>
        {rowFields.map((field) => (
          <TrendInput key={field.name} form={form} field={field} />
        ))}
      </FieldRow>
      {rowFields.map(({ name }) => (
        <TrendFieldError key={name} form={form} name={name} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  signTarget: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  sign: { borderRadius: radii.chip, paddingHorizontal: 7, paddingVertical: 2 },
});
