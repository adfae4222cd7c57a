import Music from 'lucide-react-native/icons/music';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextInput, type TextInputHandle } from '../../../components/TextInput';
import type { Key } from '../../../music/key';
import type { Line, LineType } from '../../../song/line';
import { RADII } from '../../../theme/metrics';
import { FONTS } from '../../../theme/typography';
import { createStyles } from '../../../theme/useTheme';
import { setChordAtCaret, typeText } from '../editor/contentActions';
import type { EditorState, UpdateEditor } from '../editor/editorState';
import { hasSyllableView, setMode } from '../editor/selectionActions';
import { ChordSuggestions } from './ChordSuggestions';
import { PANEL_FONT_SIZE, panelStyles } from './panelStyles';

const PLACEHOLDERS: Record<LineType, string> = {
  chordlyric: 'Words',
  lyric: 'Words, or [G]words',
  chord: 'G  C  | D',
  section: 'Verse 1',
  comment: 'Slowly',
  tab: 'e|--0--2--3--|',
};

export interface LineEditorProps {
  editor: EditorState;
  updateEditor: UpdateEditor;
  line: Line;
  lineId: number | undefined;
  songKey: Key;
}

/** Edits the selected line's text. Return and pasted line feeds arrive as text and split the line. */
export function TextEditor({ editor, updateEditor, line, lineId, songKey }: LineEditorProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  const caretIndexRef = useRef<number>(undefined);
  const endedLineRef = useRef('');
  const { selection } = editor;
  const isTyping = selection?.mode === 'text';
  const { type, text } = isTyping ? selection.typedLine : line;
  const isLyric = type === 'lyric' || type === 'chordlyric';
  const isProse = type !== 'chord' && type !== 'tab';

  useEffect(() => {
    caretIndexRef.current = undefined;
    if (isTyping) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [isTyping, lineId, type]);

  function startTyping(state: EditorState): EditorState {
    return state.selection?.mode === 'text' ? state : setMode(state, 'text');
  }

  function changeText(nativeText: string) {
    // A key pressed right after Return reaches the native input before it is cleared, behind the line that just ended.
    const endedLine = endedLineRef.current;
    const isBehindEndedLine = endedLine !== '' && nativeText !== endedLine && nativeText.startsWith(endedLine);
    const newText = isBehindEndedLine ? nativeText.slice(endedLine.length) : nativeText;
    if (newText === `${text}\n`) endedLineRef.current = nativeText;
    else if (!isBehindEndedLine) endedLineRef.current = '';
    const caretIndex = caretIndexRef.current;
    updateEditor((state) => typeText(startTyping(state), newText, caretIndex));
  }

  function addChord(chord: string) {
    const caretIndex = caretIndexRef.current;
    updateEditor((state) => setChordAtCaret(startTyping(state), chord, caretIndex));
    inputRef.current?.focus();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={panelStyles.scroller}
      contentContainerStyle={panelStyles.body}
    >
      <View style={panelStyles.row}>
        <TextInput
          ref={inputRef}
          label="Line text"
          placeholder={PLACEHOLDERS[type]}
          value={text}
          multiline
          autoFocus={isTyping}
          autoCapitalize={isProse ? 'sentences' : 'none'}
          autoCorrect={isProse}
          // iOS would otherwise turn the `--` of tablature into a dash.
          keyboardType={type === 'tab' ? 'ascii-capable' : 'default'}
          smartInsertDelete={false}
          onFocus={() => updateEditor(startTyping)}
          onChangeText={changeText}
          onSelectionChange={({ nativeEvent }) => (caretIndexRef.current = nativeEvent.selection.end)}
          style={[styles.input, isTyping && styles.focusedInput]}
        />
        {hasSyllableView(line) && (
          <IconButton
            icon={Music}
            label="Edit chords"
            variant="secondary"
            onPress={() => updateEditor((state) => setMode(state, 'chords'))}
          />
        )}
      </View>
      {isLyric && <ChordSuggestions key={lineId} editor={editor} songKey={songKey} onPick={addChord} />}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    maxHeight: 112,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
    fontFamily: FONTS.sheet,
    fontSize: PANEL_FONT_SIZE,
  },
  focusedInput: { borderColor: colors.accent },
}));
