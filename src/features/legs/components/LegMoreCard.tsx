import chunk from 'lodash/chunk';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/form/FormTextField';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SelectField } from '@/components/ui/SelectField';
import type { OperationKind } from '@/domain/leg';
import { hasExtraLegValues, type LegFormValues, OIL_FIELDS } from '@/domain/leg-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';

const OPERATION_KINDS: (OperationKind | null)[] = ['Part 91', 'Part 135', 'Positioning', null];
const NO_OPERATION_LABEL = 'Not set';

type FormProps = { form: AutosavedForm<LegFormValues> };
type Props = FormProps & { initialValues: LegFormValues; engineCount: number };

function OperationField({ form }: FormProps): ReactNode {
  const { showMenu } = useDialogs();
  const selectedKind = useWatch({ control: form.control, name: 'operationKind' });

  function pickOperationKind(): void {
    showMenu({
      title: 'Operation',
      items: OPERATION_KINDS.map((operationKind) => ({
        label: operationKind ?? NO_OPERATION_LABEL,
        isSelected: operationKind === selectedKind,
        onPress: () => form.commitValues({ operationKind }),
      })),
    });
  }

  return (
    <SelectField
      label="Operation"
      value={selectedKind}
      placeholder={NO_OPERATION_LABEL}
      onPress={pickOperationKind}
    />
  );
}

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
      <OperationField form={form} />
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
