import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type Tone, TONE_BACKGROUNDS } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type SwipeAction = { label: string; icon: IconName; tone: Tone; onPress(): void };

type Props = {
  /** Identifies the item, so that a recycled row closes. */
  itemId: string;
  actions: SwipeAction[];
  children: ReactNode;
};

/** Reveals actions on a swipe to the left. Each must also have a visible equivalent. */
export function SwipeRow({ itemId, actions, children }: Props): ReactNode {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    swipeableRef.current?.reset();
    return () => setIsOpen(false);
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={(_progress, _translation, swipeable) => (
        // Screen readers use the visible equivalents.
        <View aria-hidden style={styles.actions}>
          {actions.map(({ label, icon, tone, onPress }) => (
            <Touchable
              key={label}
              aria-label={label}
              tabIndex={-1}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors[TONE_BACKGROUNDS[tone]] }]}
            >
              <Icon name={icon} color={tone} />
              <AppText variant="chip" color={tone}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    >
      <View style={isOpen && styles.inert}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
