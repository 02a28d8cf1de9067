import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

type Props = {
  /** Also stacks on a small phone, for children that need the width. */
  stacksWhenNarrow?: boolean;
  children: ReactNode;
};

/** Lays fields or buttons out in equal columns, and stacks them with large text. */
export function FieldRow({ stacksWhenNarrow, children }: Props): ReactNode {
  const { isStacked, isNarrow } = useWindowLayout();
  const isRow = !isStacked && !(stacksWhenNarrow && isNarrow);
  return (
    <View style={isRow ? styles.row : styles.stack}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={isRow && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.md },
  column: { flex: 1, minWidth: 0 },
});
