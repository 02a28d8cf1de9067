import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_BACKGROUNDS } from '@/theme/colors';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon?: IconName; text?: string; tone?: Tone; size?: number };

/** An icon, or a short text such as a leg number, in a tinted square. */
export function IconTile({ icon, text, tone = 'accent', size = 36 }: Props): ReactNode {
  const backgroundColor = useColors()[TONE_BACKGROUNDS[tone]];
  const shape = { minWidth: size, minHeight: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      {icon ? (
        <Icon name={icon} color={tone} size={size * 0.53} />
      ) : (
        <AppText variant="bodyStrong" color={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
