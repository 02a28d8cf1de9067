import { type ReactNode, useState } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { saveTypedReadings } from '@/database/trend-entries';
import { saveTrendEntry } from '@/database/trend-readings';
import { getTripSheet } from '@/database/trip-sheet';
import { listEngineParameters, listEnginePositions } from '@/domain/trend';
import {
  createTrendSchema,
  findInvalidEngine,
  getEngineFieldName,
  getTrendFormValues,
  hasEngineText,
  listTypedReadings,
  type TrendFormValues,
} from '@/domain/trend-form';
import { findDefaultLeg } from '@/domain/trend-time';
import type { TripSheet } from '@/domain/trip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useServices } from '@/providers/app-context';
import { IttCard } from '../components/IttCard';
import { TrendConditionsCard } from '../components/TrendConditionsCard';
import { TrendEngineCard } from '../components/TrendEngineCard';

const TITLE = 'Trend reading';
const CHART_POINT_LIMIT = 10;

type Loaded = { values: TrendFormValues; isStored: boolean; sheet: TripSheet };

function TrendForm({ source }: { source: LoadedForm<Loaded> }): ReactNode {
  const { recordId: entryId, isStored, sheet } = source;
  const { id: tripId, aircraftId, legs } = sheet;
  const { engineCount } = sheet.aircraft;
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const options = { engineCount, decimalSeparator: useServices().locale.decimalSeparator };

  const initialValues = { ...source.values, ...source.draftValues };
  const positions = listEnginePositions(engineCount);
  const parameters = listEngineParameters(sheet.aircraft, (key) =>
    positions.some((other) => initialValues[getEngineFieldName(key, other)] !== ''),
  );
  const [position, setPosition] = useState(
    () => positions.find((other) => hasEngineText(initialValues, other)) ?? 1,
  );

  const form = useAutosavedForm(source, {
    createSchema: (values) => createTrendSchema(values, options),
    describeDraft: () => ({ title: TITLE, parentId: tripId }),
    write: (transaction, parsed) =>
      saveTypedReadings(
        transaction,
        { entryId, tripId, legId: parsed.legId },
        listTypedReadings(parsed, engineCount),
      ),
  });

  function submitEntry(): Promise<boolean> {
    setPosition(findInvalidEngine(form.getValues(), options) ?? position);
    return form.submit();
  }

  const deleteEntry = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: "The values of every engine in it are deleted. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await form.discard((transaction) => saveTrendEntry(transaction, { entryId, tripId }, []));
    navigation.goBack();
  }, "Couldn't delete the reading.");

  return (
    <FormScreen form={{ ...form, submit: submitEntry }} title={TITLE} isWide>
      <Columns
        first={
          <>
            <TrendConditionsCard form={form} legs={legs} />
            <TrendEngineCard
              form={form}
              parameters={parameters}
              engineCount={engineCount}
              position={position}
              onPositionChange={setPosition}
            />
          </>
        }
        second={
          <>
            <IttCard
              aircraftId={aircraftId}
              enginePosition={position}
              limit={CHART_POINT_LIMIT}
              highlightedEntryId={entryId}
            />
            {isStored && (
              <Button
                label="Delete reading"
                icon="trash-outline"
                variant="danger"
                onPress={deleteEntry.run}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}

export function TrendEntryScreen({ route }: ScreenProps<'TrendEntry'>): ReactNode {
  const { tripId, entryId } = route.params;
  const { decimalSeparator } = useServices().locale;
  return (
    <FormLoader
      title={TITLE}
      kind="trendEntry"
      recordId={entryId}
      load={async (reader) => {
        const sheet = await getTripSheet(reader, tripId);
        const readings = sheet.trendReadings.filter((reading) => reading.entryId === entryId);
        const legId = readings[0] ? readings[0].legId : (findDefaultLeg(sheet.legs)?.id ?? null);
        const options = { engineCount: sheet.aircraft.engineCount, decimalSeparator };
        const values = getTrendFormValues(readings, legId, options);
        return { values, isStored: readings.length > 0, sheet };
      }}
    >
      {(source) => <TrendForm source={source} />}
    </FormLoader>
  );
}
