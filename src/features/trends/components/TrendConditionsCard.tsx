import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { formatDate } from '@/domain/dates';
import type { Leg } from '@/domain/leg';
import { CONDITION_PARAMETERS, formatReadingLeg } from '@/domain/trend';
import type { TrendFormValues } from '@/domain/trend-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { spacing } from '@/theme/metrics';
import { TrendFields } from './TrendFields';

const CONDITION_FIELDS = CONDITION_PARAMETERS.map((parameter) => ({
  ...parameter,
  name: parameter.key,
}));

type Props = { form: AutosavedForm<TrendFormValues>; legs: Leg[] };

function LegChip({ form, legs }: Props): ReactNode {
  const { showMenu } = useDialogs();
  const legId = useWatch({ control: form.control, name: 'legId' });
  const label = formatReadingLeg(legs, legId);

  function pickLeg(): void {
    const choices = [
      ...legs.map((leg) => ({ id: leg.id, detail: formatDate(leg.date) })),
      { id: null, detail: undefined },
    ];
    showMenu({
      title: 'Taken on which leg?',
      message: 'The reading gets the date of its leg.',
      items: choices.map(({ id, detail }) => ({
        label: formatReadingLeg(legs, id),
        detail,
        isSelected: id === legId,
        onPress: () => form.commitValues({ legId: id }),
      })),
    });
  }

  return (
    <Chip
      label={label}
      accessibilityLabel={`${label}, change`}
      icon="chevron-down"
      onPress={pickLeg}
    />
  );
}

export function TrendConditionsCard({ form, legs }: Props): ReactNode {
  return (
    <Card
      title="Conditions"
      accessory={legs.length > 0 && <LegChip form={form} legs={legs} />}
      style={styles.card}
    >
      <TrendFields form={form} fields={CONDITION_FIELDS} maxColumnCount={3} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Separates the leg chip's target from that of the sign button under it.
  card: { gap: spacing.lg + spacing.xs },
});
