import { useDialogs } from '@/components/overlay/use-dialogs';
import { Banner } from '@/components/ui/Banner';
import { getDataSetSummary } from '@/database/backup';
import type { DataSetSummary } from '@/domain/backup';
import { useDatabase } from '@/providers/app-context';
import { DataSetComparison } from '../components/DataSetComparison';

type SwitchRequest = {
  title: string;
  /** A sentence on where the incoming records come from. */
  origin: string;
  confirmLabel: string;
  incomingLabel: string;
  incoming: DataSetSummary;
  warning?: string;
};

/** Returns the confirmation that a restore and its undo share. */
export function useSwitchConfirmation(): (request: SwitchRequest) => Promise<boolean> {
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();

  return async ({ title, origin, confirmLabel, incomingLabel, incoming, warning }) => {
    const current = await database.read(getDataSetSummary);
    const answer = await requestConfirmation({
      title,
      confirmLabel,
      message: `${origin} Nothing is merged or deleted: your current records are set aside, and you can switch back.`,
      details: (
        <>
          <DataSetComparison current={current} incoming={incoming} incomingLabel={incomingLabel} />
          {warning && <Banner tone="warning" message={warning} />}
        </>
      ),
    });
    return answer === true;
  };
}
