import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { calculateAnnualSavingPercent, type Plan, type PlanProduct } from '@/domain/entitlement';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { PLAN_NAMES, PLAN_PERIODS } from '../subscription-text';

/** The longest price that fits beside the plan's name on a small phone. */
const INLINE_PRICE_LENGTH = 9;

type OptionProps = {
  product: PlanProduct;
  note: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
};

function PlanOption({ product, note, isSelected, isDisabled, onPress }: OptionProps): ReactNode {
  const { plan, displayPrice } = product;
  const colors = useColors();
  const layout = useWindowLayout();
  const isStacked =
    layout.isStacked || (layout.isNarrow && displayPrice.length > INLINE_PRICE_LENGTH);
  const surface = isSelected
    ? {
        backgroundColor: colors.tint,
        borderColor: colors.primary,
        boxShadow: `0 0 0 1px ${colors.primary}`,
      }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={`${PLAN_NAMES[plan]}, ${displayPrice} per ${PLAN_PERIODS[plan]}. ${note}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, surface]}
    >
      <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} size={24} />
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <View style={!isStacked && styles.names}>
          <AppText variant="bodyStrong">{PLAN_NAMES[plan]}</AppText>
          <AppText variant="caption" color="muted">
            {note}
          </AppText>
        </View>
        <View style={!isStacked && styles.price}>
          <AppText variant="heading" align={isStacked ? 'left' : 'right'}>
            {displayPrice}
          </AppText>
          <AppText variant="caption" color="muted">
            per {PLAN_PERIODS[plan]}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

type Props = {
  products: PlanProduct[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
};

export function PlanOptions({ products, selectedPlan, isDisabled, onSelect }: Props): ReactNode {
  const savingPercent = calculateAnnualSavingPercent(products);
  const notes: Record<Plan, string> = {
    annual: savingPercent ? `Save ${savingPercent}% over monthly` : 'One payment a year',
    monthly: 'Cancel any time',
  };
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {products.map((product) => (
        <PlanOption
          key={product.plan}
          product={product}
          note={notes[product.plan]}
          isSelected={product.plan === selectedPlan}
          isDisabled={isDisabled}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.sm },
  inlineBody: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, gap: 1 },
  price: { alignItems: 'flex-end', maxWidth: '60%' },
});
