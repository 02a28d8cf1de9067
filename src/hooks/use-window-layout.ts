import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { calculateWindowLayout, type WindowLayout } from './window-layout';

export function useWindowLayout(): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return calculateWindowLayout(width - left - right, fontScale);
}
