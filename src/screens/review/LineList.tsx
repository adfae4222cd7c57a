import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { getLine, type EditorState, type UpdateEditor } from './editor/editorState';
import { appendLine } from './editor/lineActions';
import { selectLine } from './editor/selectionActions';
import { LineRow } from './LineRow';

const ESTIMATED_ROW_HEIGHT = 56;
/** The docked panel overlaps the end of the list by its corner radius. */
const SELECTED_ROW_MARGIN = { start: 8, end: RADII.sheet + 4 };

interface LineListProps {
  listRef: RefObject<LegendListRef | null>;
  editor: EditorState;
  updateEditor: UpdateEditor;
  header: ReactElement;
}

/** The list's data is the line ids, which typing leaves unchanged, so a keystroke costs the same in any song. */
export function LineList({ listRef, editor, updateEditor, header }: LineListProps) {
  const { lines, lineIds, selection, chordText } = editor;
  const { bottom } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const selectedIndex = selection?.index;
  const rowInputs = useMemo(() => [lines, selectedIndex, width], [lines, selectedIndex, width]);
  const select = useCallback(
    (lineId: number) => {
      const isKeyboardOpen = Keyboard.isVisible();
      updateEditor((state) => selectLine(state, lineId, isKeyboardOpen));
    },
    [updateEditor],
  );

  // The panel and the keyboard shrink the list, and the selected line has to stay in what is left of it.
  useEffect(() => {
    if (selectedIndex === undefined) return;
    void listRef.current?.scrollIndexIntoView({
      index: selectedIndex,
      animated: false,
      viewportMargin: SELECTED_ROW_MARGIN,
    });
  }, [listRef, selectedIndex, height, lines]);

  return (
    <LegendList
      ref={listRef}
      testID="review-lines"
      data={lineIds}
      extraData={rowInputs}
      keyExtractor={String}
      renderItem={({ item: lineId, index }) =>
        lineIds[index] === lineId && (
          <LineRow
            lineId={lineId}
            line={getLine(editor, index)}
            chordText={chordText}
            width={width - 2 * SCREEN_MARGIN}
            isFirst={index === 0}
            isLast={index === lines.length - 1}
            isSelected={index === selectedIndex}
            onSelect={select}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter isEmpty={lines.length === 0} onAddLine={() => updateEditor(appendLine)} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.list}
      contentContainerStyle={{
        paddingLeft: SCREEN_MARGIN,
        paddingRight: SCREEN_MARGIN,
        paddingBottom: bottom + SELECTED_ROW_MARGIN.end,
      }}
    />
  );
}

function ListFooter({ isEmpty, onAddLine }: { isEmpty: boolean; onAddLine: () => void }) {
  return (
    <View style={styles.footer}>
      <Button
        title={isEmpty ? 'Write the first line' : 'Add a line'}
        variant={isEmpty ? 'primary' : 'secondary'}
        icon={Plus}
        onPress={onAddLine}
      />
      {isEmpty && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          Type the words and tap chords onto them, or write chords in brackets: A[G]mazing [C]grace. You can also paste
          a whole song.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { gap: 12, paddingTop: 12 },
  hint: { paddingHorizontal: 14, textAlign: 'center' },
});
