import chunk from 'lodash/chunk';
import { type ReactNode, useState } from 'react';
import { FormSegmentedField } from '@/components/form/FormSegmentedField';
import { FormTextField } from '@/components/form/FormTextField';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { SegmentOption } from '@/components/ui/SegmentedControl';
import type { OperationKind } from '@/domain/leg';
import { hasExtraLegValues, type LegFormValues, OIL_FIELDS } from '@/domain/leg-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';

const OPERATION_OPTIONS: SegmentOption<OperationKind | null>[] = [
  { value: null, label: 'Not set' },
  { value: 'Part 91', label: 'Part 91' },
  { value: 'Part 135', label: 'Part 135' },
  { value: 'Positioning', label: 'Positioning' },
];

type Props = {
  form: AutosavedForm<LegFormValues>;
  initialValues: LegFormValues;
  engineCount: number;
};

/** Starts open when it has a value, and never closes, so it cannot hide a value or an error. */
export function LegMoreCard({ form, initialValues, engineCount }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(hasExtraLegValues(initialValues));
  // After a change of aircraft, a leg can hold oil for an engine beyond engineCount.
  const oilFields = OIL_FIELDS.filter(
    (name, index) => index < engineCount || initialValues[name] !== '',
  );

  if (!isExpanded) {
    return (
      <ListGroup>
        <ListRow
          icon="options-outline"
          title="More"
          subtitle="Landings, cycles, Part 91 or 135, oil"
          aria-label="More"
          aria-expanded={false}
          trailing={<Icon name="chevron-down" color="muted" size={18} />}
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <Card title="More">
      <FieldRow>
        <FormTextField
          form={form}
          name="landings"
          label="Landings"
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          form={form}
          name="engineCycles"
          label="Engine cycles"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldRow>
      <FormSegmentedField
        form={form}
        name="operationKind"
        label="Operation"
        options={OPERATION_OPTIONS}
      />
      {chunk(oilFields, 2).map((names) => (
        <FieldRow key={names[0]}>
          {names.map((name) => (
            <FormTextField
              key={name}
              form={form}
              name={name}
              label={`Engine ${OIL_FIELDS.indexOf(name) + 1} oil added`}
              unit="qt"
              keyboardType="decimal-pad"
            />
          ))}
        </FieldRow>
      ))}
    </Card>
  );
}
