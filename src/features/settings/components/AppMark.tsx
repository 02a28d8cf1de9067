import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme/theme-context';

/** The path of assets/mark.svg: a T-tail whose fin is a ruled sheet. */
const MARK_PATH =
  'M142 770Q130 770 130 759Q130 749 142 746C240 724 296 690 352 622L580 330H540Q512 330 524 306Q540 270 582 270H872Q896 270 888 292L882 312Q876 330 856 330H806L700 748Q694 770 672 770ZM582 432a21 21 0 0 0 0 42H688a21 21 0 0 0 0-42ZM506 530a21 21 0 0 0 0 42H663a21 21 0 0 0 0-42ZM430 628a21 21 0 0 0 0 42H638a21 21 0 0 0 0-42Z';

/** The app icon. Decorative. */
export function AppMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={264} fill={colors.primary} />
        <Path d={MARK_PATH} fill={colors.onPrimary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
