import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/theme-context';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, since a native one is a small target in turbulence. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const colors = useColors();
  const trackColor = value ? colors.primary : colors.switchTrack;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
      endIcon={
        <View style={[styles.track, value && styles.onTrack, { backgroundColor: trackColor }]}>
          <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: 15 },
  onTrack: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
