import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Tone, TONE_BACKGROUNDS } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

export type BannerAction = { label: string; accessibilityLabel?: string; onPress(): void };

type Props = { message: string; title?: string; tone?: Tone; action?: BannerAction };

/** An inline notice. A danger banner is announced when it appears. */
export function Banner({ message, title, tone = 'accent', action }: Props): ReactNode {
  const backgroundColor = useColors()[TONE_BACKGROUNDS[tone]];
  const { isStacked } = useWindowLayout();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, isStacked && styles.stacked, { backgroundColor }]}>
      <View style={[styles.content, !isStacked && styles.fill]}>
        <Icon name={TONE_ICONS[tone]} color={tone} size={18} />
        <View role={tone === 'danger' ? 'alert' : undefined} style={styles.fill}>
          {title && (
            <AppText variant="bodyStrong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          // A toast's swipe handler would otherwise take over a press that moves by 2 pt.
          cancelable={false}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="captionStrong" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
  },
  stacked: { flexDirection: 'column' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 12 },
  fill: { flex: 1 },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
  actionLabel: { textDecorationLine: 'underline', fontWeight: '700' },
});
