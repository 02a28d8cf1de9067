import type { ReactNode } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { getAircraft } from '@/database/aircraft';
import type { Reader } from '@/database/database';
import { deleteLeg, listLegs, listRecentAirports, saveLeg } from '@/database/legs';
import { getSettings } from '@/database/settings';
import { getDraftTrip } from '@/database/trips';
import { getUtcDate } from '@/domain/dates';
import { createNextLeg, type Leg } from '@/domain/leg';
import {
  createLegSchema,
  formatLegDraftTitle,
  getLegFormValues,
  getParsedLeg,
  type LegFormValues,
} from '@/domain/leg-form';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useServices } from '@/providers/app-context';
import type { Services } from '@/services/services';
import { LegAirportsCard } from '../components/LegAirportsCard';
import { LegFuelCard } from '../components/LegFuelCard';
import { LegMoreCard } from '../components/LegMoreCard';
import { LegPassengersCard } from '../components/LegPassengersCard';
import { LegTimesCard } from '../components/LegTimesCard';
import { createDeleteLegConfirmation } from '../leg-labels';

type LoadedLeg = {
  values: LegFormValues;
  isStored: boolean;
  legKey: Pick<Leg, 'id' | 'tripId'>;
  legNumber: number;
  tripLegs: Leg[];
  engineCount: number;
  recentAirports: string[];
};

async function loadLeg(
  reader: Reader,
  services: Services,
  legKey: LoadedLeg['legKey'],
): Promise<LoadedLeg> {
  const trip = await getDraftTrip(reader, legKey.tripId);
  const tripLegs = await listLegs(reader, trip.id);
  const storedLeg = tripLegs.find(({ id }) => id === legKey.id);
  const leg = storedLeg ?? createNextLeg(legKey, tripLegs.at(-1), getUtcDate(services.getNow()));
  const { fuelUnit } = await getSettings(reader);
  return {
    values: getLegFormValues(leg, fuelUnit, services.locale.decimalSeparator),
    isStored: storedLeg !== undefined,
    legKey,
    legNumber: (storedLeg ? tripLegs.indexOf(storedLeg) : tripLegs.length) + 1,
    tripLegs,
    engineCount: (await getAircraft(reader, trip.aircraftId)).engineCount,
    recentAirports: (await listRecentAirports(reader)).filter((code) => code !== leg.fromAirport),
  };
}

function LegForm({ source }: { source: LoadedForm<LoadedLeg> }): ReactNode {
  const { legKey, legNumber } = source;
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { decimalSeparator } = useServices().locale;
  const form = useAutosavedForm(source, {
    createSchema: (values) => createLegSchema(values, decimalSeparator),
    describeDraft: (values) => ({ title: formatLegDraftTitle(values), parentId: legKey.tripId }),
    write: (transaction, parsed) => saveLeg(transaction, { ...legKey, ...getParsedLeg(parsed) }),
  });

  const confirmDelete = useAction(async () => {
    if (!(await requestConfirmation(createDeleteLegConfirmation(legNumber)))) return;
    await form.discard((transaction) => deleteLeg(transaction, legKey));
    navigation.goBack();
  }, "Couldn't delete the leg.");

  return (
    <FormScreen form={form} title={`Leg ${legNumber}`} isWide>
      <Columns
        first={
          <>
            <LegAirportsCard form={form} recentAirports={source.recentAirports} />
            <LegTimesCard form={form} legId={legKey.id} tripLegs={source.tripLegs} />
            <LegFuelCard form={form} />
          </>
        }
        second={
          <>
            <LegPassengersCard form={form} />
            <Card>
              <FormTextField form={form} name="remarks" label="Remarks" multiline />
            </Card>
            <LegMoreCard
              form={form}
              initialValues={{ ...source.values, ...source.draftValues }}
              engineCount={source.engineCount}
            />
            <Button
              label="Delete leg"
              icon="trash-outline"
              variant="danger"
              onPress={confirmDelete.run}
            />
          </>
        }
      />
    </FormScreen>
  );
}

export function LegEditorScreen({ route }: ScreenProps<'LegEditor'>): ReactNode {
  const { tripId, legId } = route.params;
  const services = useServices();
  return (
    <FormLoader
      title="Leg"
      kind="leg"
      recordId={legId}
      load={(reader) => loadLeg(reader, services, { id: legId, tripId })}
    >
      {(source) => <LegForm source={source} />}
    </FormLoader>
  );
}
