import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import type { SpelledChord } from '../../music/chordNotes';
import { findFingerings } from '../../music/findFingerings';
import { formatFingering, getFingeringVoicing } from '../../music/fingering';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FingeringDiagram } from './FingeringDiagram';
import { INSTRUMENT_OPTIONS } from './instrumentOptions';
import { usePlayChords } from './usePlayChords';

interface FingeringListProps {
  chord: SpelledChord;
  chordName: string;
  chordNameWithoutBass: string;
  /** Offered for a slash chord that has no fingering, if the chord without its bass has one. */
  onOmitBass: () => void;
}

/** The fingerings for the instrument in Settings. A tap on one plays its strings. */
export function FingeringList({ chord, chordName, chordNameWithoutBass, onOmitBass }: FingeringListProps) {
  const styles = useStyles();
  const { instrument } = useSettings();
  const updateSettings = useUpdateSettings();
  const playChords = usePlayChords();
  const fingerings = useMemo(() => findFingerings(chord, instrument), [chord, instrument]);

  return (
    <View style={styles.section}>
      <SegmentedControl
        label="Instrument"
        options={INSTRUMENT_OPTIONS}
        value={instrument}
        onChange={(value) => updateSettings({ instrument: value })}
      />
      {fingerings.length === 0 ? (
        <View style={styles.empty}>
          <Text color="textMuted" style={styles.emptyMessage}>
            No {instrument} fingering on record for {chordName}
          </Text>
          {findFingerings({ ...chord, bass: null }, instrument).length > 0 && (
            <Button title={`Show ${chordNameWithoutBass} instead`} variant="plain" shape="pill" onPress={onOmitBass} />
          )}
        </View>
      ) : (
        <ScrollView
          key={instrument}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.row}
        >
          {fingerings.map((fingering, index) => {
            const frets = formatFingering(fingering, instrument);
            return (
              <Touchable
                key={frets}
                label={`Fingering ${index + 1} of ${fingerings.length}: ${frets.replaceAll(' ', ', ').replaceAll('x', 'muted')}`}
                accessibilityHint="Plays this fingering"
                onPress={() => void playChords([getFingeringVoicing(fingering)])}
                style={styles.tile}
              >
                <FingeringDiagram fingering={fingering} instrument={instrument} />
              </Touchable>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

/** The empty state is as tall as a tile, so that the sheet keeps its height when the instrument changes. */
const TILE_HEIGHT = 134;

const useStyles = createStyles((colors) => ({
  section: { gap: 12 },
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  row: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  tile: {
    height: TILE_HEIGHT,
    justifyContent: 'center',
    paddingLeft: 2,
    paddingRight: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  empty: {
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 16,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  emptyMessage: { textAlign: 'center' },
}));
