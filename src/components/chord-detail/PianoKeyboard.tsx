import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { Voicing } from '../../music/voicing';
import { COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { layOutPiano, type PianoKey } from './pianoLayout';

/** In viewBox units. */
const KEY_PITCH = 24;
const WHITE_KEY_WIDTH = 22.5;
const BLACK_KEY_WIDTH = 15;
const DOT_RADIUS = 3;
const DOT_INSET = 10;
const BLACK_KEY_LENGTH_RATIO = 0.61;

interface KeyStyle {
  width: number;
  height: number;
  fill: string;
  stroke: string;
  strokeOpacity: number;
}

/** A keyboard that fills its container's width and marks the keys of `voicing`. The notes' names stand beside it. */
export function PianoKeyboard({ voicing, aspectRatio = 4.2 }: { voicing: Voicing; aspectRatio?: number }) {
  const { colors, scheme } = useTheme();
  const { whiteKeys, blackKeys } = layOutPiano(voicing);
  const width = whiteKeys.length * KEY_PITCH;
  const height = width / aspectRatio;
  // Piano keys are white and black in both themes.
  const whiteKeyStyle: KeyStyle = {
    width: WHITE_KEY_WIDTH,
    height: height - 1,
    fill: scheme === 'light' ? colors.surface : colors.text,
    stroke: COLORS.light.textMuted,
    strokeOpacity: 0.4,
  };
  const blackKeyStyle: KeyStyle = {
    width: BLACK_KEY_WIDTH,
    height: height * BLACK_KEY_LENGTH_RATIO,
    fill: COLORS.light.text,
    stroke: COLORS.light.text,
    strokeOpacity: 1,
  };

  function renderKey({ midi, center }: PianoKey, style: KeyStyle) {
    const isPressed = voicing.includes(midi);
    const x = center * KEY_PITCH;
    return (
      <G key={midi}>
        <Rect {...style} x={x - style.width / 2} y={0.5} rx={3} fill={isPressed ? colors.accent : style.fill} />
        {isPressed && <Circle cx={x} cy={style.height - DOT_INSET} r={DOT_RADIUS} fill={colors.onAccent} />}
      </G>
    );
  }

  return (
    <View aria-hidden style={{ width: '100%', aspectRatio }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {whiteKeys.map((key) => renderKey(key, whiteKeyStyle))}
        {blackKeys.map((key) => renderKey(key, blackKeyStyle))}
      </Svg>
    </View>
  );
}
