import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'accent' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
