import { useEffect, useRef, useState } from 'react';
import { BackupError } from '@/domain/backup';
import { useAction } from '@/hooks/use-action';
import { BackupAbortedError, type BackupMonitor } from '@/operations/backup-steps';
import { type BackupFile, createBackup, shareBackup } from '@/operations/export-backup';
import { restoreBackup } from '@/operations/restore-backup';
import type { StagedBackup } from '@/operations/stage-backup';
import { useAppContext } from '@/providers/app-context';
import { useRestartApp } from '@/providers/restart-context';
import { describeMissingPhotos, formatLocalDateTime } from '../backup-labels';
import { useSwitchConfirmation } from './use-switch-confirmation';

export type TransferKind = 'export' | 'restore';

export type TransferState =
  | { status: 'idle' }
  | { status: 'running'; kind: TransferKind; percent: number; isCancelling: boolean }
  | { status: 'refused'; kind: TransferKind; message: string }
  | { status: 'offered'; backup: BackupFile };

type BackupTransfer = {
  state: TransferState;
  isBusy: boolean;
  startExport(): void;
  startRestore(): void;
  cancelTransfer(): void;
};

const IDLE: TransferState = { status: 'idle' };

/** Runs one export or restore at a time. Leaving the screen cancels it. */
export function useBackupTransfer(): BackupTransfer {
  const context = useAppContext();
  const restartApp = useRestartApp();
  const confirmSwitch = useSwitchConfirmation();
  const [state, setState] = useState<TransferState>(IDLE);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createMonitor(kind: TransferKind): BackupMonitor {
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      setState({ status: 'running', kind, percent, isCancelling: signal.aborted });
    }
    onProgress(0);
    return { signal, onProgress };
  }

  async function runExport(): Promise<TransferState> {
    const monitor = createMonitor('export');
    const backup = await createBackup(context, monitor);
    if (monitor.signal.aborted) return IDLE;
    setState(IDLE);
    await shareBackup(context, backup);
    return { status: 'offered', backup };
  }

  function confirmRestore({ manifest, summary }: StagedBackup): Promise<boolean> {
    setState(IDLE);
    return confirmSwitch({
      title: 'Restore this backup?',
      origin: `It was made ${formatLocalDateTime(manifest.createdAt)}.`,
      confirmLabel: 'Restore',
      incomingLabel: 'Backup',
      incoming: summary,
      warning: describeMissingPhotos(manifest),
    });
  }

  async function runRestore(): Promise<TransferState> {
    const document = await context.services.documentPicker.pickDocument();
    if (!document) return IDLE;
    const monitor = createMonitor('restore');
    if (await restoreBackup(context, document, { monitor, confirmRestore })) restartApp();
    return IDLE;
  }

  /** A refusal stays on the screen. Any other failure goes to useAction, which offers Retry. */
  function runTransfer(kind: TransferKind): Promise<void> {
    const outcome = kind === 'export' ? runExport() : runRestore();
    return outcome.then(setState, (error: unknown) => {
      if (error instanceof BackupError) {
        setState({ status: 'refused', kind, message: error.message });
        return;
      }
      setState(IDLE);
      if (!(error instanceof BackupAbortedError)) throw error;
    });
  }

  const action = useAction(runTransfer, "That didn't finish. Your records are unchanged.");

  return {
    state,
    isBusy: action.isPending,
    startExport: () => action.run('export'),
    startRestore: () => action.run('restore'),
    cancelTransfer: () => {
      controllerRef.current?.abort();
      setState((current) =>
        current.status === 'running' ? { ...current, isCancelling: true } : current,
      );
    },
  };
}
