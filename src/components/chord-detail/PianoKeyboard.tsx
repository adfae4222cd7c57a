import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { Voicing } from '../../music/voicing';
import { COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { layOutPiano, type PianoKey } from './pianoLayout';

/** In viewBox units. */
const KEY_PITCH = 24;
const HEIGHT = 76;
const WHITE_KEY = { width: 22.5, height: HEIGHT - 1 };
const BLACK_KEY = { width: 15, height: 46 };
const DOT_RADIUS = 3;
const DOT_INSET = 10;

/** A keyboard that fills its container's width and marks the keys of `voicing`. The notes' names stand beside it. */
export function PianoKeyboard({ voicing }: { voicing: Voicing }) {
  const { colors, scheme } = useTheme();
  const { whiteKeys, blackKeys } = layOutPiano(voicing);
  const width = whiteKeys.length * KEY_PITCH;
  // Piano keys are white and black in both themes.
  const whiteKeyColor = scheme === 'light' ? colors.surface : colors.text;
  const blackKeyColor = COLORS.light.text;
  const whiteKeyOutline = scheme === 'light' ? colors.textMuted : colors.surface;

  function renderKey(
    { midi, center }: PianoKey,
    size: typeof WHITE_KEY,
    fill: string,
    outline: string,
    outlineOpacity: number,
  ) {
    const isPressed = voicing.includes(midi);
    const x = center * KEY_PITCH;
    return (
      <G key={midi}>
        <Rect
          x={x - size.width / 2}
          y={0.5}
          {...size}
          rx={3}
          fill={isPressed ? colors.accent : fill}
          stroke={outline}
          strokeOpacity={outlineOpacity}
        />
        {isPressed && <Circle cx={x} cy={size.height - DOT_INSET} r={DOT_RADIUS} fill={colors.onAccent} />}
      </G>
    );
  }

  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: width / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        {whiteKeys.map((key) => renderKey(key, WHITE_KEY, whiteKeyColor, whiteKeyOutline, 0.35))}
        {blackKeys.map((key) => renderKey(key, BLACK_KEY, blackKeyColor, blackKeyColor, 1))}
      </Svg>
    </View>
  );
}
