import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import type { ShareChannel } from '@/domain/share-event';
import { useAction } from '@/hooks/use-action';
import type { Outgoing } from '@/operations/outgoing';
import { sendOutgoing } from '@/operations/send-outgoing';
import { useAppContext } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { useSendPrompts } from '../hooks/use-send-prompts';
import { showSendResult } from '../send-result';

type Props = {
  /** Writes the files. It runs on each tap, and may throw a RuleError. */
  createOutgoing(): Promise<Outgoing>;
  /** Called once every file is known to be sent. */
  onSent?(): void;
};

/** Footer: Send by e-mail, Send by text, Share, with progress, retry and "Did you send it?". */
export function SendButtons({ createOutgoing, onSent }: Props): ReactNode {
  const context = useAppContext();
  const prompts = useSendPrompts();
  const [lastChannel, setLastChannel] = useState<ShareChannel>();
  const sendAction = useAction(async (channel: ShareChannel) => {
    setLastChannel(channel);
    const result = await sendOutgoing(context, { channel, createOutgoing }, prompts);
    showSendResult(result);
    if (result && result.sentFiles.length > 0 && result.unsentFiles.length === 0) onSent?.();
  }, "Couldn't finish sending.");

  function getButtonProps(channel: ShareChannel) {
    return {
      isBusy: sendAction.isPending && channel === lastChannel,
      isDisabled: sendAction.isPending && channel !== lastChannel,
      onPress: () => sendAction.run(channel),
    };
  }

  const secondaryProps = { variant: 'secondary', size: 'compact', style: styles.half } as const;
  return (
    <>
      <Button label="Send by e-mail" icon="mail-outline" {...getButtonProps('Email')} />
      <FieldRow>
        <Button
          label="Send by text"
          icon="chatbubble-outline"
          {...secondaryProps}
          {...getButtonProps('Text')}
        />
        <Button
          label="Share"
          icon="share-outline"
          {...secondaryProps}
          {...getButtonProps('Share')}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  half: { paddingHorizontal: spacing.xs },
});
