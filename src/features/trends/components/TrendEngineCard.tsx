import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { type EngineParameter, listEnginePositions } from '@/domain/trend';
import { getEngineFieldName, type TrendFormValues } from '@/domain/trend-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { EngineSelector } from './EngineSelector';
import { TrendFieldError, TrendFields } from './TrendFields';

type Props = {
  form: AutosavedForm<TrendFormValues>;
  parameters: EngineParameter[];
  engineCount: number;
  position: number;
  onPositionChange(position: number): void;
};

/** The fields of the engine at position, under the errors of the engines that are hidden. */
export function TrendEngineCard(props: Props): ReactNode {
  const { form, parameters, engineCount, position, onPositionChange } = props;
  const hiddenPositions = listEnginePositions(engineCount).filter((other) => other !== position);
  const fields = parameters.map((parameter) => ({
    ...parameter,
    name: getEngineFieldName(parameter.key, position),
  }));

  function selectEngine(nextPosition: number): void {
    // The focused field unmounts without a blur event, so its value is validated here.
    form.commitValues({});
    onPositionChange(nextPosition);
  }

  return (
    <>
      <EngineSelector engineCount={engineCount} position={position} onChange={selectEngine} />
      {hiddenPositions.flatMap((hiddenPosition) =>
        parameters.map(({ key }) => (
          <TrendFieldError
            key={getEngineFieldName(key, hiddenPosition)}
            form={form}
            name={getEngineFieldName(key, hiddenPosition)}
            title={`Engine ${hiddenPosition}`}
            action={{
              label: 'Show',
              accessibilityLabel: `Show engine ${hiddenPosition}`,
              onPress: () => selectEngine(hiddenPosition),
            }}
          />
        )),
      )}
      <Card>
        {/* A value such as "6240.5 pph" needs more than a third of a phone. */}
        <TrendFields form={form} fields={fields} maxColumnCount={2} />
      </Card>
    </>
  );
}
