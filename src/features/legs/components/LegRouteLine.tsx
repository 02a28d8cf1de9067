import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatLegRoute, type Leg } from '@/domain/leg';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';

/** Drawn in SVG, since iOS does not draw a dotted border on one side of a view. */
function DottedLine(): ReactNode {
  return (
    <View aria-hidden style={styles.line}>
      <Svg width="100%" height={2}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={useColors().switchTrack}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 5"
        />
      </Svg>
    </View>
  );
}

function AirportCode({ code }: { code: string | null }): ReactNode {
  const { isNarrow } = useWindowLayout();
  return (
    <AppText variant={isNarrow ? 'metric' : 'title'} color={code ? 'text' : 'muted'}>
      {code ?? '––––'}
    </AppText>
  );
}

export function LegRouteLine({ leg }: { leg: Leg }): ReactNode {
  const { isStacked } = useWindowLayout();
  if (isStacked) {
    return (
      <AppText variant="heading" align="center">
        {formatLegRoute(leg)}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <AirportCode code={leg.fromAirport} />
      <DottedLine />
      <Icon name="airplane" size={22} />
      <DottedLine />
      <AirportCode code={leg.toAirport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  line: { flex: 1 },
});
