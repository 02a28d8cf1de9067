import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Button } from '@/components/ui/Button';

const ENABLE_DELAY_MS = 500;

type Props = { hasOpenChecklist: boolean; onPress(): void };

/**
 * Disabled for a moment each time its screen is shown. The button that leads here is in the same
 * position, so the second tap of a double tap would close the trip unseen.
 */
export function CloseTripButton({ hasOpenChecklist, onPress }: Props): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsEnabled(false);
      };
    }, []),
  );

  return (
    <Button
      label={hasOpenChecklist ? 'Close with open checklist' : 'Close trip'}
      icon="checkmark-done"
      isDisabled={!isEnabled}
      onPress={onPress}
    />
  );
}
