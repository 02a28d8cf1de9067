import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme/theme-context';

type Props = { inset?: number; isOnTint?: boolean };

export function Divider({ inset = 0, isOnTint }: Props): ReactNode {
  const colors = useColors();
  const backgroundColor = isOnTint ? colors.tintBorder : colors.border;
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor }} />;
}
