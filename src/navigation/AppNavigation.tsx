import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { recordError } from '@/operations/crash-log';
import { loadNavigationState, saveNavigationState } from '@/operations/navigation-state';
import { useAppContext } from '@/providers/app-context';
import { useColors, useColorSchemeName } from '@/theme/theme-context';
import { RootNavigator } from './RootNavigator';

/** Reopens the screens that were open, so that a restart returns to an unfinished editor. */
export function AppNavigation(): ReactNode {
  const context = useAppContext();
  const colors = useColors();
  const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const [restored, setRestored] = useState<{ state?: InitialState }>();

  useEffect(() => {
    loadNavigationState<InitialState>(context).then(
      (state) => setRestored({ state: state ?? undefined }),
      () => setRestored({}),
    );
  }, [context]);

  if (!restored) return null;
  const { background, card, text, border, accent } = colors;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, card, text, border, primary: accent },
      }}
      documentTitle={{ formatter: () => 'Tailsheet' }}
      initialState={restored.state}
      onStateChange={(state) => {
        saveNavigationState(context, state ?? null).catch((error) => recordError(context, error));
      }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
