import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Line, LineType } from '../../../song/line';
import type { UpdateEditor } from '../editor/editorState';
import { addLineBelow, deleteLine, moveLine, setLineType } from '../editor/lineActions';
import { closeLine } from '../editor/selectionActions';
import { LINE_TYPE_TITLES } from '../lineTypes';

const TYPE_DESCRIPTIONS: [LineType, string][] = [
  ['chordlyric', 'Joins a row of chords with the words below it'],
  ['lyric', 'Words only'],
  ['chord', 'Chords only, such as an intro'],
  ['section', 'A heading, such as Verse or Chorus'],
  ['comment', 'A note to the players'],
  ['tab', 'Tablature, never wrapped or transposed'],
];
const TYPE_OPTIONS = TYPE_DESCRIPTIONS.map(([value, description]) => ({
  value,
  title: LINE_TYPE_TITLES[value],
  description,
}));

interface LineToolbarProps {
  line: Line;
  isFirst: boolean;
  isLast: boolean;
  updateEditor: UpdateEditor;
}

export function LineToolbar({ line, isFirst, isLast, updateEditor }: LineToolbarProps) {
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const typeTitle = LINE_TYPE_TITLES[line.type];
  return (
    <View style={styles.toolbar}>
      <Touchable label={`Line type, ${typeTitle}`} onPress={() => setIsTypeSheetOpen(true)} style={styles.typeButton}>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.typeTitle}>
          {typeTitle}
        </Text>
        <View>
          <Icon icon={ChevronDown} size={16} color="textMuted" />
        </View>
      </Touchable>
      <IconButton
        icon={ArrowUp}
        label="Move line up"
        disabled={isFirst}
        onPress={() => updateEditor((state) => moveLine(state, -1))}
      />
      <IconButton
        icon={ArrowDown}
        label="Move line down"
        disabled={isLast}
        onPress={() => updateEditor((state) => moveLine(state, 1))}
      />
      <IconButton icon={ListPlus} label="Add line below" onPress={() => updateEditor(addLineBelow)} />
      <IconButton icon={Trash} label="Delete line" onPress={() => updateEditor(deleteLine)} />
      <IconButton icon={Check} label="Done with this line" variant="plain" onPress={() => updateEditor(closeLine)} />
      {isTypeSheetOpen && (
        <OptionSheet
          title="Line type"
          options={TYPE_OPTIONS}
          value={line.type}
          onChange={(type) => updateEditor((state) => setLineType(state, type))}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingRight: 4 },
  typeButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 12 },
  typeTitle: { flexShrink: 1 },
});
