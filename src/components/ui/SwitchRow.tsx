import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { useColors } from '@/theme/theme-context';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onPrimary}
          trackColor={{ true: colors.primary, false: colors.switchTrack }}
          hitSlop={12}
        />
      }
    />
  );
}
