import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import type { CounterFormValues } from '@/domain/counter-form';
import { COMPONENT_LABELS, type CounterComponent } from '@/domain/counters';
import { CounterFields } from '@/features/library/components/CounterFields';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

type Props<Values extends CounterFormValues> = {
  form: AutosavedForm<Values>;
  component: CounterComponent;
  /** The captions above the two fields, which say where their values come from. */
  hoursCaption: string;
  cyclesCaption: string;
  children?: ReactNode;
};

/** One component's begin or ending values. */
export function CounterEntryCard<Values extends CounterFormValues>(
  props: Props<Values>,
): ReactNode {
  const { form, component, hoursCaption, cyclesCaption, children } = props;
  const { isStacked } = useWindowLayout();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {COMPONENT_LABELS[component]}
      </AppText>
      <View style={styles.fields}>
        <FieldRow>
          <AppText variant="captionStrong" color="muted">
            {isStacked ? `${hoursCaption} hours` : hoursCaption}
          </AppText>
          <AppText variant="captionStrong" color="muted">
            {isStacked ? `${cyclesCaption} cycles` : cyclesCaption}
          </AppText>
        </FieldRow>
        <CounterFields form={form} component={component} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fields: { gap: 6 },
});
