import { useMemo, useState } from 'react';
import type { Draft } from '../../hooks/drafts';
import { parseChord } from '../../music/chord';
import { detectKey } from '../../music/detectKey';
import { formatKey, requireKey, type Key } from '../../music/key';
import { formatSongFields, parseSongFields, type SongFieldName } from '../../song/editing/songFields';
import type { Line } from '../../song/line';
import { createSongContent, type Song, type SongContent } from '../../song/song';
import { createChordText } from './editor/chordText';
import { createEditorState, type UpdateEditor } from './editor/editorState';
import { getSavedLines } from './editor/lineActions';

export type SongSource = { type: 'blank' } | { type: 'draft'; draft: Draft } | { type: 'song'; song: Song };
export type SongForm = ReturnType<typeof useSongForm>;

/** Detection runs on every edit of a blank song, so it reads no more lines than a long song has. */
const MAX_KEY_DETECTION_LINE_COUNT = 100;

function getSourceContent(source: SongSource): SongContent {
  if (source.type === 'blank') return createSongContent();
  return source.type === 'draft' ? source.draft.content : source.song;
}

function detectLinesKey(lines: Line[]): Key {
  const tokens = lines.slice(0, MAX_KEY_DETECTION_LINE_COUNT).flatMap((line) => line.chords);
  return detectKey(tokens.flatMap(({ chord }) => parseChord(chord) ?? []));
}

/** The unsaved state of Review: the song's fields, its key and the line editor. */
export function useSongForm(source: SongSource) {
  const [initialContent] = useState(() => getSourceContent(source));
  const [initialTexts] = useState(() => formatSongFields(initialContent));
  const [initialEditor] = useState(() =>
    createEditorState(initialContent.lines, createChordText(initialContent.notation)),
  );
  const [texts, setTexts] = useState(initialTexts);
  const [editor, setEditor] = useState(initialEditor);
  const [chosenKey, chooseKey] = useState<Key | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isKeyDetected = source.type === 'blank' && chosenKey === null;
  const detectedKey = useMemo(
    () => (isKeyDetected ? detectLinesKey(editor.lines) : null),
    [isKeyDetected, editor.lines],
  );
  const key = chosenKey ?? detectedKey ?? requireKey(initialContent.originalKey);
  const isInitialKey = formatKey(key) === initialContent.originalKey;
  const importedKeySource = source.type === 'draft' && isInitialKey ? source.draft.keySource : undefined;

  const { fields, errors } = useMemo(() => parseSongFields(texts), [texts]);
  const areLinesChanged =
    editor.lines !== initialEditor.lines && (source.type !== 'blank' || getSavedLines(editor).length > 0);
  const areFieldsChanged = JSON.stringify(texts) !== JSON.stringify(initialTexts);

  return {
    texts,
    setText: (name: SongFieldName, text: string) => setTexts((current) => ({ ...current, [name]: text })),
    /** A title that is still empty is an error only once the user has tried to save. */
    errors: isSubmitted || texts.title.trim() !== '' ? errors : { ...errors, title: undefined },
    key,
    keySource: isKeyDetected ? ('detected' as const) : importedKeySource,
    chooseKey,
    editor,
    updateEditor: setEditor as UpdateEditor,
    isChanged: areLinesChanged || areFieldsChanged || !isInitialKey,
    /** Returns the song to save, or null and the errors that block it. */
    submit() {
      setIsSubmitted(true);
      const lines = getSavedLines(editor);
      const originalKey = formatKey(isKeyDetected ? detectLinesKey(lines) : key);
      const { notation, sourceFileName } = initialContent;
      const content: SongContent | null = fields && { ...fields, originalKey, notation, sourceFileName, lines };
      return { content, errors };
    },
  };
}
