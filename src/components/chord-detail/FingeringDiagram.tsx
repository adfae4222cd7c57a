import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import {
  getFingerPlacements,
  getFretRange,
  TUNINGS,
  type Fingering,
  type FrettedInstrument,
} from '../../music/fingering';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** In viewBox units, which are points at the default width. */
const WIDTH = 112;
const HEIGHT = 118;
const GRID_TOP = 22;
const GRID_HEIGHT = 88;
const GRID_CENTER = 62;
const STRING_SPACINGS = { guitar: 15, ukulele: 20 };
const FINGER_RADIUS = 7;
const MARKER_Y = 11;
const MARKER_RADIUS = 3.5;
const FONT_SIZE = 10;
/** From the center of a digit to its baseline. Native SVG text has no reliable vertical alignment. */
const BASELINE_OFFSET = 0.36 * FONT_SIZE;
const MIN_FRET_COUNT = 4;

interface FingeringDiagramProps {
  fingering: Fingering;
  instrument: FrettedInstrument;
  width?: number;
}

/** A chord box: strings run down from the nut, or from the numbered fret. */
export function FingeringDiagram({ fingering, instrument, width = WIDTH }: FingeringDiagramProps) {
  const { colors } = useTheme();
  const { lowestFret, highestFret } = getFretRange(fingering);
  const firstFret = highestFret <= MIN_FRET_COUNT ? 1 : lowestFret;
  const fretCount = Math.max(MIN_FRET_COUNT, highestFret - firstFret + 1);
  const fretHeight = GRID_HEIGHT / fretCount;
  const stringIndexes = TUNINGS[instrument].map((_, index) => index);
  const gridWidth = (stringIndexes.length - 1) * STRING_SPACINGS[instrument];
  const left = GRID_CENTER - gridWidth / 2;
  const getStringX = (stringIndex: number) => left + stringIndex * STRING_SPACINGS[instrument];
  const getFretY = (fret: number) => GRID_TOP + (fret - firstFret + 0.5) * fretHeight;
  const fretLines = Array.from(
    { length: fretCount + 1 },
    (_, index) => `M${left} ${GRID_TOP + index * fretHeight}h${gridWidth}`,
  );
  const stringLines = stringIndexes.map((index) => `M${getStringX(index)} ${GRID_TOP}v${GRID_HEIGHT}`);
  const font = { fontFamily: FONTS.bold, fontSize: FONT_SIZE };

  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path
        d={[...fretLines, ...stringLines].join('')}
        stroke={colors.textMuted}
        strokeOpacity={0.55}
        strokeLinecap="square"
      />
      {firstFret === 1 ? (
        <Line
          x1={left}
          x2={left + gridWidth}
          y1={GRID_TOP}
          y2={GRID_TOP}
          stroke={colors.text}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      ) : (
        <SvgText
          {...font}
          x={left - FINGER_RADIUS - 3}
          y={getFretY(firstFret) + BASELINE_OFFSET}
          textAnchor="end"
          fill={colors.text}
        >
          {String(firstFret)}
        </SvgText>
      )}
      {stringIndexes.map((index) => (
        <StringMarker
          key={index}
          x={getStringX(index)}
          fret={fingering.find(({ stringIndex }) => stringIndex === index)?.fret}
        />
      ))}
      {getFingerPlacements(fingering).map(({ finger, fret, firstStringIndex, lastStringIndex }) => {
        const startX = getStringX(firstStringIndex);
        const endX = getStringX(lastStringIndex);
        return (
          <G key={finger}>
            <Rect
              x={startX - FINGER_RADIUS}
              y={getFretY(fret) - FINGER_RADIUS}
              width={endX - startX + 2 * FINGER_RADIUS}
              height={2 * FINGER_RADIUS}
              rx={FINGER_RADIUS}
              fill={colors.accent}
            />
            <SvgText
              {...font}
              x={(startX + endX) / 2}
              y={getFretY(fret) + BASELINE_OFFSET}
              textAnchor="middle"
              fill={colors.onAccent}
            >
              {String(finger)}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}

/** A ring above an open string and a cross above a muted one, whose `fret` is undefined. */
function StringMarker({ x, fret }: { x: number; fret: number | undefined }) {
  const { colors } = useTheme();
  if (fret === 0)
    return <Circle cx={x} cy={MARKER_Y} r={MARKER_RADIUS} fill="none" stroke={colors.text} strokeWidth={1.3} />;
  if (fret !== undefined) return null;
  return (
    <Path
      d={`M${x - 3} ${MARKER_Y - 3}l6 6m0 -6l-6 6`}
      stroke={colors.textMuted}
      strokeWidth={1.3}
      strokeLinecap="round"
    />
  );
}
