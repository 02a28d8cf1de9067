import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParams } from '@/features/routes';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';

const TAB_ICONS = {
  Trips: 'airplane',
  Expenses: 'receipt',
  Library: 'albums',
  Settings: 'settings',
} as const satisfies Record<keyof TabParams, string>;

/** Bottom tabs, or a sidebar on a wide tablet. Unlike the stock bar, it grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { hasSidebar, isStacked } = useWindowLayout();
  const frameStyle = hasSidebar
    ? [styles.sidebar, { paddingTop: insets.top + spacing.md }]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  return (
    <View style={[frameStyle, { backgroundColor: colors.card, borderColor: colors.border }]}>
      {hasSidebar && (
        <AppText variant="metric" style={styles.appName}>
          Tailsheet
        </AppText>
      )}
      <View role="tablist" style={hasSidebar ? styles.sidebarTabs : styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          const icon = TAB_ICONS[route.name as keyof TabParams];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={
                hasSidebar
                  ? [styles.sidebarTab, isSelected && { backgroundColor: colors.tint }]
                  : [styles.tab, !isStacked && styles.equalTab]
              }
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
              <AppText
                variant={hasSidebar ? 'control' : 'chip'}
                color={color}
                style={!hasSidebar && styles.label}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
  equalTab: { flexBasis: 0 },
  label: { fontSize: 11, fontWeight: '600' },
  sidebar: { minWidth: 220, borderRightWidth: 1, paddingHorizontal: spacing.md },
  appName: { padding: spacing.md },
  sidebarTabs: { gap: spacing.xs },
  sidebarTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
});
