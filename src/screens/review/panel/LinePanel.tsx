import { useFocusEffect } from 'expo-router';
import Pointer from 'lucide-react-native/icons/pointer';
import { useCallback } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Key } from '../../../music/key';
import { RADII, SCREEN_MARGIN } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import { getLine, type EditorState, type UpdateEditor } from '../editor/editorState';
import { closeLine, hasSyllableView } from '../editor/selectionActions';
import { ChordEditor } from './ChordEditor';
import { LineToolbar } from './LineToolbar';
import { TextEditor } from './TextEditor';

interface LinePanelProps {
  editor: EditorState;
  updateEditor: UpdateEditor;
  songKey: Key;
  /** Beside the list instead of under it. */
  isAtSide: boolean;
}

/**
 * Edits the selected line. It is docked above the keyboard and not part of the list, so the keyboard cannot cover it,
 * the list cannot unmount it, and one text input keeps the focus from line to line.
 */
export function LinePanel({ editor, updateEditor, songKey, isAtSide }: LinePanelProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { selection } = editor;
  const isOpen = selection !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        updateEditor(closeLine);
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, updateEditor]),
  );

  if (!selection) {
    return isAtSide ? (
      <View style={[styles.side, styles.placeholder]}>
        <Icon icon={Pointer} size={28} color="textMuted" />
        <Text color="textMuted">Tap a line to edit it here</Text>
      </View>
    ) : null;
  }

  const line = getLine(editor, selection.index);
  const editorProps = { editor, updateEditor, line, lineId: editor.lineIds[selection.index], songKey };
  return (
    <View style={isAtSide ? [styles.side, { marginBottom: bottom + 4 }] : styles.dock}>
      <View style={[styles.panel, isAtSide ? styles.sidePanel : [styles.dockPanel, { paddingBottom: bottom }]]}>
        <LineToolbar
          line={line}
          isFirst={selection.index === 0}
          isLast={selection.index === editor.lines.length - 1}
          updateEditor={updateEditor}
        />
        {selection.mode === 'chords' && hasSyllableView(line) ? (
          <ChordEditor {...editorProps} cursor={selection.cursor} />
        ) : (
          <TextEditor {...editorProps} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dock: { flexShrink: 1, maxHeight: '85%', marginTop: -RADII.sheet },
  side: { width: '46%', maxWidth: 480, paddingTop: 4, paddingRight: SCREEN_MARGIN },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 12 },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
  sidePanel: { borderRadius: RADII.card },
  dockPanel: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: '0 -6px 20px rgba(0, 0, 0, 0.1)',
  },
}));
