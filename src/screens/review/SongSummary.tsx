import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatCount';
import { formatUnreadablePages } from '../../components/formatUnreadablePages';
import { Text } from '../../components/Text';
import { getChordInventory } from '../../song/editing/chordInventory';
import { selectNextUnrecognizedToken } from './editor/selectionActions';
import { Notice } from './Notice';
import { SongFields } from './SongFields';
import type { SongForm } from './useSongForm';

interface SongSummaryProps {
  form: SongForm;
  isBlank: boolean;
  unreadablePageNumbers: number[];
  onOpenDetails: () => void;
}

/** Everything above the lines: the song's fields, what needs a look, and the counts. */
export function SongSummary({ form, isBlank, unreadablePageNumbers, onOpenDetails }: SongSummaryProps) {
  const { lines } = form.editor;
  const { chordCount, unrecognizedTokens } = useMemo(() => getChordInventory(lines), [lines]);
  return (
    <View style={styles.summary}>
      <SongFields form={form} isBlank={isBlank} hasChords={chordCount > 0} onOpenDetails={onOpenDetails} />
      {unreadablePageNumbers.length > 0 && (
        <Notice
          title={formatUnreadablePages(unreadablePageNumbers)}
          description="Anything printed there is missing below."
        />
      )}
      {unrecognizedTokens.length > 0 && (
        <Notice
          title={`${formatCount(unrecognizedTokens.length, 'chord')} to check`}
          description="Marked chords won’t transpose."
          onPress={() => form.updateEditor(selectNextUnrecognizedToken)}
        />
      )}
      {lines.length > 0 && (
        <Text variant="caption" color="textMuted" style={styles.counts}>
          {`${formatCount(lines.length, 'line')} · ${formatCount(chordCount, 'chord')} · tap a line to edit it`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingTop: 4, paddingBottom: 8 },
  counts: { paddingTop: 8, paddingHorizontal: 14 },
});
