import { useMemo } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../hooks/settings';
import { formatKeyInNotation } from '../../music/notation';
import { countChordUses, suggestCapos } from '../../song/capoSuggestions';
import { getShapeKey, getSoundingKey, setCapo } from '../../song/keySetting';
import { MAX_CAPO, type KeySetting, type SongContent } from '../../song/song';
import { createStyles } from '../../theme/useTheme';
import { useAnnouncement } from '../announcements';
import { Button } from '../Button';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { describeCapo, formatCapo } from './keyTexts';

/** A function of the latest setting, so that fast taps lose no step. */
export type KeyUpdate = (current: KeySetting) => KeySetting;

export interface KeyControlsProps {
  song: Pick<SongContent, 'originalKey' | 'originalCapo' | 'notation' | 'lines'>;
  /** The song's own setting, or that of a setlist entry. */
  setting: KeySetting;
  onChange: (update: KeyUpdate) => void;
}

/** Moves the capo, which keeps the sounding key and changes the shapes. */
export function CapoControls({ song, setting: { transposeSteps, capo }, onChange }: KeyControlsProps) {
  const styles = useStyles();
  const { accidentals } = useSettings();
  const chordUses = useMemo(() => countChordUses(song.lines), [song.lines]);
  const keyedSong = { ...song, transposeSteps, capo };
  const suggestions = suggestCapos(chordUses, keyedSong);
  const soundingName = formatKeyInNotation(getSoundingKey(keyedSong, accidentals), song.notation);
  const shapeName = formatKeyInNotation(getShapeKey(keyedSong, accidentals), song.notation);
  useAnnouncement(describeCapo(keyedSong, accidentals));

  function moveCapo(step: number) {
    onChange((current) => setCapo(current, Math.min(MAX_CAPO, Math.max(0, current.capo + step))));
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{`Play ${shapeName} shapes`}</Text>
          <Text variant="caption" color="textMuted">{`Sounds in ${soundingName}`}</Text>
        </View>
        <Stepper
          decreaseLabel="Lower the capo"
          increaseLabel="Raise the capo"
          canDecrease={capo > 0}
          canIncrease={capo < MAX_CAPO}
          onStep={moveCapo}
        >
          <Text variant="label" color={capo > 0 ? 'accent' : 'text'} style={styles.fret}>
            {capo > 0 ? `Capo ${capo}` : 'No capo'}
          </Text>
        </Stepper>
      </View>
      <View style={styles.suggestions}>
        <Text variant="captionStrong" color="textMuted">
          Easier on guitar
        </Text>
        {suggestions.length === 0 && (
          <Text color="textMuted" style={styles.noSuggestion}>
            No capo position makes these chords easier.
          </Text>
        )}
        <View style={styles.row}>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion.capo}
              shape="pill"
              variant={suggestion.capo === capo ? 'primary' : 'secondary'}
              aria-selected={suggestion.capo === capo}
              title={formatCapo({ ...song, ...suggestion }, accidentals)}
              label={describeCapo({ ...song, ...suggestion }, accidentals)}
              onPress={() => onChange((current) => setCapo(current, suggestion.capo))}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  titles: { flexGrow: 1 },
  fret: { minWidth: 64, textAlign: 'center' },
  suggestions: { gap: 8 },
  noSuggestion: { paddingVertical: 7 },
}));
