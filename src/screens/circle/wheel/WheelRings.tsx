import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { getKeyColor } from '../../../theme/keyColors';
import { FONTS } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { WheelCell } from './wheelCells';
import { DEGREES_PER_STEP, getPolarPoint, getSectorPath, RINGS } from './wheelGeometry';

/** Fractions of the wheel's radius. */
const CELL_GAP = 0.014;
const LABEL_BOX_SIZE = 0.4;
const NAME_FONT_SIZES = { major: 0.118, minor: 0.086 };
const NUMERAL_FONT_SIZE = 0.07;
const LINE_HEIGHT_EM = 1.2;

interface WheelRingsProps {
  cells: WheelCell[];
  radius: number;
  ringSteps: SharedValue<number>;
}

/** The two rings of keys, turned so that the key at `ringSteps` is at the top. */
export function WheelRings({ cells, radius, ringSteps }: WheelRingsProps) {
  const turnStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-ringSteps.get() * DEGREES_PER_STEP}deg` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turnStyle]}>
      <Svg width={2 * radius} height={2 * radius} viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}>
        {cells.map((cell) => (
          <CellSector key={cell.ring + cell.circleIndex} {...cell} radius={radius} />
        ))}
      </Svg>
      {cells.map((cell) => (
        <CellLabel key={cell.ring + cell.circleIndex} {...cell} radius={radius} ringSteps={ringSteps} />
      ))}
    </Animated.View>
  );
}

type CellProps = WheelCell & { radius: number };

const CellSector = memo(function CellSector({ circleIndex, ring, numeral, isTonic, radius }: CellProps) {
  const { colors, scheme } = useTheme();
  const { innerRadius, outerRadius } = RINGS[ring];
  return (
    <Path
      d={getSectorPath(circleIndex - 0.5, circleIndex + 0.5, innerRadius * radius, outerRadius * radius)}
      fill={isTonic ? colors.accent : getKeyColor(circleIndex, numeral === null ? 'faint' : 'vivid', scheme)}
      stroke={colors.background}
      strokeWidth={CELL_GAP * radius}
    />
  );
});

/** A native text view, which turns against the rings and so stays upright. Its size follows the wheel's. */
const CellLabel = memo(function CellLabel(props: CellProps & { ringSteps: SharedValue<number> }) {
  const { circleIndex, ring, name, numeral, isTonic, radius, ringSteps } = props;
  const { colors, scheme } = useTheme();
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${ringSteps.get() * DEGREES_PER_STEP}deg` }],
  }));
  const { innerRadius, outerRadius } = RINGS[ring];
  const center = getPolarPoint(circleIndex, ((innerRadius + outerRadius) / 2) * radius);
  const boxSize = LABEL_BOX_SIZE * radius;
  const box = {
    left: radius + center.x - boxSize / 2,
    top: radius + center.y - boxSize / 2,
    width: boxSize,
    height: boxSize,
  };
  const chordColor = isTonic ? colors.onAccent : colors.text;
  const color = numeral === null ? getKeyColor(circleIndex, 'text', scheme) : chordColor;
  const getTextStyle = (relativeSize: number, fontFamily: string) => ({
    color,
    fontFamily,
    fontSize: relativeSize * radius,
    lineHeight: relativeSize * radius * LINE_HEIGHT_EM,
  });

  return (
    <Animated.View style={[styles.label, box, uprightStyle]}>
      <Text
        allowFontScaling={false}
        style={getTextStyle(NAME_FONT_SIZES[ring], numeral === null ? FONTS.regular : FONTS.bold)}
      >
        {name}
      </Text>
      {numeral !== null && (
        <Text allowFontScaling={false} style={getTextStyle(NUMERAL_FONT_SIZE, FONTS.semibold)}>
          {numeral}
        </Text>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({ label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' } });
