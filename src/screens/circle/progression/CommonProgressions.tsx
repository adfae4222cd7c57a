import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { getDiatonicChords } from '../../../music/diatonicChords';
import { getCommonProgressions, getProgressionChords, type Progression } from '../../../music/progression';
import type { Scale } from '../../../music/scale';

/** One button for each common progression of `scale`, named by its numerals. */
export function CommonProgressions({
  scale,
  onSelect,
}: {
  scale: Scale;
  onSelect: (progression: Progression) => void;
}) {
  const triads = getDiatonicChords(scale, 'triad');
  return (
    <View style={styles.list}>
      {getCommonProgressions(scale.type).map((progression) => (
        <Button
          key={progression.join()}
          title={getProgressionChords(progression, triads)
            .map(({ numeral }) => numeral)
            .join('–')}
          label={`Start from chords ${progression.map((degreeIndex) => degreeIndex + 1).join(', ')}`}
          variant="secondary"
          shape="pill"
          onPress={() => onSelect(progression)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 8 },
});
