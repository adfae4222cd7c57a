import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SheetLine } from '../../components/sheet/SheetLine';
import { useSettings } from '../../hooks/settings';
import { createTokenDisplay } from '../../song/chordDisplay';
import { createChordLyricLine } from '../../song/line';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

const PREVIEW_LINE = createChordLyricLine('Amazing grace, how sweet', [
  { pos: 1, chord: 'F' },
  { pos: 8, chord: 'F7' },
  { pos: 19, chord: 'Bb' },
]);

/** One line as a new song would show it under the current settings. */
export function SheetPreview() {
  const styles = useStyles();
  const { defaultFontSize, defaultChordFormat, accidentals } = useSettings();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const displayToken = createTokenDisplay({
    originalKey: 'F',
    transposeSteps: 0,
    chordFormat: defaultChordFormat,
    accidentals,
    notation: 'english',
  });
  return (
    <View aria-hidden style={styles.preview}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <SheetLine line={PREVIEW_LINE} displayToken={displayToken} fontSize={defaultFontSize} width={width} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { padding: 12, borderRadius: RADII.control, backgroundColor: colors.background },
}));
