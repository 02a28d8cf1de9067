import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { Divider } from './Divider';

/** A card of rows with dividers. A child component must not render null: omit it instead. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

type ItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a ListGroup, for virtualized lists. */
export function ListGroupItem({ isFirst, isLast, children }: ItemProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider inset={spacing.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
