import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSwitchRow } from '@/components/form/FormSwitchRow';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { AircraftFormValues } from '@/domain/aircraft-form';
import { COMPONENT_LABELS, type CounterComponent, ENGINE_COMPONENTS } from '@/domain/counters';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { CounterFields } from './CounterFields';

type Props = {
  form: AutosavedForm<AircraftFormValues>;
  /** The aircraft as it was stored when the editor opened. Null for a new one. */
  storedValues: AircraftFormValues | null;
};

/** Shows what Done would replace, since a restored draft can be older than the last trip. */
function StoredTotalNote(props: Props & { component: CounterComponent }): ReactNode {
  const { form, storedValues, component } = props;
  const [hours, cycles] = useWatch({
    control: form.control,
    name: [`${component}Hours`, `${component}Cycles`],
  });
  const storedHours = storedValues?.[`${component}Hours`];
  const storedCycles = storedValues?.[`${component}Cycles`];
  if (!storedHours || (hours === storedHours && cycles === storedCycles)) return null;
  return (
    <AppText variant="caption" color="warning">
      Was {storedHours} hours, {storedCycles} cycles.
    </AppText>
  );
}

export function AircraftTotalsCards({ form, storedValues }: Props): ReactNode {
  const isNew = storedValues === null;
  const [engineCount, hasApu] = useWatch({
    control: form.control,
    name: ['engineCount', 'hasApu'],
  });

  function copyAirframeValues(engine: (typeof ENGINE_COMPONENTS)[number]): void {
    const { airframeHours, airframeCycles } = form.getValues();
    form.commitValues({ [`${engine}Hours`]: airframeHours, [`${engine}Cycles`]: airframeCycles });
  }

  return (
    <>
      <SectionHeader title={isNew ? 'Starting values' : 'Current totals'} />
      <Card title="Airframe">
        <CounterFields form={form} component="airframe" />
        <StoredTotalNote form={form} storedValues={storedValues} component="airframe" />
      </Card>
      {ENGINE_COMPONENTS.slice(0, engineCount).map((engine) => (
        <Card
          key={engine}
          title={COMPONENT_LABELS[engine]}
          accessory={
            isNew && (
              <Button
                label="Same as airframe"
                accessibilityLabel={`${COMPONENT_LABELS[engine]}: same as airframe`}
                variant="text"
                onPress={() => copyAirframeValues(engine)}
              />
            )
          }
        >
          <CounterFields form={form} component={engine} />
          <StoredTotalNote form={form} storedValues={storedValues} component={engine} />
          <FormTextField
            form={form}
            name={`${engine}Serial`}
            label={`${COMPONENT_LABELS[engine]} serial`}
            isLabelHidden
            placeholder="Serial number (optional)"
            autoCapitalize="characters"
          />
        </Card>
      ))}
      <ListGroup>
        <FormSwitchRow
          form={form}
          name="hasApu"
          title="Track an APU"
          subtitle="You type its reading when you close a trip."
        />
      </ListGroup>
      {hasApu && (
        <Card title="APU">
          <CounterFields form={form} component="apu" />
          <StoredTotalNote form={form} storedValues={storedValues} component="apu" />
        </Card>
      )}
      <AppText variant="caption" color="muted" align="center">
        {isNew
          ? 'The first trip begins with these values.'
          : 'A change to the totals applies when you tap Done. Past trips stay as they are.'}
      </AppText>
    </>
  );
}
