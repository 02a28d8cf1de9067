import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/hooks/use-action';
import { recordError } from '@/operations/crash-log';
import { deleteOldExports } from '@/operations/export-files';
import { resumePendingSend } from '@/operations/send-outgoing';
import { useAppContext } from '@/providers/app-context';
import { showSendResult } from '../send-result';
import { useSendPrompts } from './use-send-prompts';

/** At launch, asks about a send that the last run left open, then deletes old exported files. */
export function useResumePendingSend(): void {
  const context = useAppContext();
  const prompts = useSendPrompts();
  const resumeAction = useAction(async () => {
    showSendResult(await resumePendingSend(context, prompts));
    await deleteOldExports(context.services).catch((error) => recordError(context, error));
  }, "Couldn't finish your last send.");
  const resumeSend = useEffectEvent(() => resumeAction.run());

  useEffect(() => resumeSend(), []);
}
