import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={76} />
      <View style={styles.texts}>
        <AppText role="heading" variant="metric" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl * 2,
  },
  texts: { gap: 6, width: '100%', maxWidth: 380 },
  actions: { gap: spacing.sm, minWidth: 210, maxWidth: '100%' },
});
