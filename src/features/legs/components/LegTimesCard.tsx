import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { MetricRow } from '@/components/ui/MetricRow';
import { formatClockTime, MINUTES_PER_DAY, parseClockTime } from '@/domain/clock-time';
import { formatDate } from '@/domain/dates';
import { type Leg, LEG_TIME_KEYS, LEG_TIME_LABELS, type LegTimeKey } from '@/domain/leg';
import type { LegFormValues } from '@/domain/leg-form';
import { TIME_FIELDS } from '@/domain/typed-leg-times';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { useResolvedLegTimes } from '../hooks/use-resolved-leg-times';
import { BLANK_TIME, listDurationMetrics } from '../leg-labels';
import { LegTimeNotices } from './LegTimeNotices';

type FormProps = { form: AutosavedForm<LegFormValues> };
type TimeProps = FormProps & { timeKey: LegTimeKey };

function DateChip({ form }: FormProps): ReactNode {
  const { pickDate } = useDialogs();
  const date = useWatch({ control: form.control, name: 'date' });
  return (
    <Chip
      label={formatDate(date)}
      icon="chevron-down"
      accessibilityLabel={`UTC date: ${formatDate(date)}`}
      onPress={() => pickDate('UTC date', date, (picked) => form.commitValues({ date: picked }))}
    />
  );
}

function TimeLabel({ form, timeKey }: TimeProps): ReactNode {
  const { times, nextDayKey } = useResolvedLegTimes(form);
  const isNextDay = timeKey === nextDayKey || (times[timeKey] ?? 0) >= MINUTES_PER_DAY;
  return (
    <View style={styles.label}>
      <AppText variant="captionStrong" color="muted">
        {LEG_TIME_LABELS[timeKey]}
      </AppText>
      {isNextDay && (
        <AppText variant="captionStrong" color="accent">
          +1
        </AppText>
      )}
    </View>
  );
}

function TimeField({ form, timeKey }: TimeProps): ReactNode {
  const { isStacked, isNarrow } = useWindowLayout();
  const name = TIME_FIELDS[timeKey];

  function normalizeText(): void {
    const text = form.getValues()[name];
    const minutes = parseClockTime(text);
    const normalizedText = minutes === null ? text : formatClockTime(minutes);
    if (normalizedText !== text) form.setValues({ [name]: normalizedText });
  }

  return (
    <View style={isStacked || isNarrow ? styles.halfColumn : styles.quarterColumn}>
      <TimeLabel form={form} timeKey={timeKey} />
      <FormTextField
        form={form}
        name={name}
        label={LEG_TIME_LABELS[timeKey]}
        variant="code"
        placeholder={BLANK_TIME}
        keyboardType="number-pad"
        selectTextOnFocus
        isLabelHidden
        isErrorHidden
        onBlur={normalizeText}
      />
    </View>
  );
}

function LegDurations({ form }: FormProps): ReactNode {
  return <MetricRow metrics={listDurationMetrics(useResolvedLegTimes(form).times)} />;
}

export function LegTimesCard(props: FormProps & { legId: string; tripLegs: Leg[] }): ReactNode {
  const { form } = props;
  return (
    <Card title="Times (UTC)" accessory={<DateChip form={form} />}>
      <View style={styles.fields}>
        {LEG_TIME_KEYS.map((key) => (
          <TimeField key={key} form={form} timeKey={key} />
        ))}
      </View>
      <LegTimeNotices {...props} />
      <Divider />
      <LegDurations form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quarterColumn: { flexGrow: 1, flexBasis: '20%', minWidth: 0 },
  halfColumn: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
  label: { flexDirection: 'row', gap: spacing.xs, marginBottom: 6 },
});
