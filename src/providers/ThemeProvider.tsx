import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '@/domain/settings';
import { ColorSchemeContext } from '@/theme/theme-context';

type Props = { appearance: Appearance; children: ReactNode };

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
