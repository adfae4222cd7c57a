import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { moveChord, type ChordCursor } from '../../../song/editing/editChords';
import { describeToken } from '../../../song/layout/describeLine';
import { isUnrecognizedToken } from '../../../song/marker';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import { moveCursor, nudgeChord, setChordsAtCursor } from '../editor/contentActions';
import { selectNextUnrecognizedToken, setMode } from '../editor/selectionActions';
import { ChordInputSheet } from './ChordInputSheet';
import { ChordSuggestions } from './ChordSuggestions';
import { NextTokenButton } from './NextTokenButton';
import { panelStyles } from './panelStyles';
import { SyllableGrid } from './SyllableGrid';
import type { LineEditorProps } from './TextEditor';

/** Places chords without the keyboard: tap a syllable, then a chord. */
export function ChordEditor({
  editor,
  updateEditor,
  line,
  lineId,
  songKey,
  cursor,
}: LineEditorProps & { cursor: ChordCursor }) {
  const styles = useStyles();
  const [isInputOpen, setIsInputOpen] = useState(false);
  const { chordText } = editor;
  const { chordIndex } = cursor;
  const storedToken = chordIndex === null ? undefined : line.chords[chordIndex]?.chord;
  const token = storedToken === undefined ? undefined : chordText.displayToken(storedToken);
  const setChords = (tokens: string[]) => updateEditor((state) => setChordsAtCursor(state, tokens));
  useEffect(() => Keyboard.dismiss(), []);

  function renderNudgeButton(step: -1 | 1) {
    return (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={step < 0 ? 'Move chord left' : 'Move chord right'}
        disabled={chordIndex === null || moveChord(line, chordIndex, step) === null}
        onPress={() => updateEditor((state) => nudgeChord(state, step))}
      />
    );
  }

  return (
    <View style={[panelStyles.body, styles.editor]}>
      <ScrollView alwaysBounceVertical={false} style={panelStyles.scroller}>
        <SyllableGrid
          line={line}
          cursor={cursor}
          chordText={chordText}
          onSelect={(newCursor) => updateEditor((state) => moveCursor(state, newCursor))}
        />
      </ScrollView>
      <View style={[panelStyles.row, styles.controls]}>
        {token ? (
          <>
            <View style={styles.chordPill}>
              {renderNudgeButton(-1)}
              <Touchable
                label={`Change ${describeToken(token, chordText.notation)}`}
                onPress={() => setIsInputOpen(true)}
                style={styles.chordName}
              >
                <Text
                  variant="subheading"
                  numberOfLines={1}
                  color={storedToken && isUnrecognizedToken(storedToken) ? 'warning' : 'accent'}
                  style={styles.chordText}
                >
                  {token.text}
                </Text>
              </Touchable>
              {renderNudgeButton(1)}
            </View>
            <IconButton icon={Eraser} label="Remove chord" variant="secondary" onPress={() => setChords([])} />
          </>
        ) : (
          <Button title="Type a chord" variant="secondary" shape="pill" onPress={() => setIsInputOpen(true)} />
        )}
        <Button
          title="Text"
          label="Edit text"
          icon={PenLine}
          variant="secondary"
          shape="pill"
          onPress={() => updateEditor((state) => setMode(state, 'text'))}
          style={styles.textButton}
        />
      </View>
      <ChordSuggestions
        key={lineId}
        editor={editor}
        songKey={songKey}
        selectedChord={storedToken}
        leading={<NextTokenButton lines={editor.lines} onPress={() => updateEditor(selectNextUnrecognizedToken)} />}
        onPick={(chord) => setChords([chord])}
      />
      {isInputOpen && (
        <ChordInputSheet
          initialText={token?.text ?? ''}
          chordText={chordText}
          onSubmit={setChords}
          onClose={() => setIsInputOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  editor: { flexShrink: 1 },
  controls: { flexWrap: 'wrap', gap: 6 },
  chordPill: { maxWidth: '100%', flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.control },
  chordName: { flexShrink: 1, minWidth: 52, alignItems: 'center', justifyContent: 'center' },
  chordText: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  textButton: { marginLeft: 'auto' },
}));
