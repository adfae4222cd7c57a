import { useState } from 'react';
import { View } from 'react-native';
import { LiveText } from '../../../components/announcements';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextInput } from '../../../components/TextInput';
import { describeToken } from '../../../song/layout/describeLine';
import { RADII } from '../../../theme/metrics';
import { FONTS } from '../../../theme/typography';
import { createStyles } from '../../../theme/useTheme';
import { readChordInput } from '../editor/chordInput';
import type { ChordText } from '../editor/chordText';

interface ChordInputSheetProps {
  initialText: string;
  chordText: ChordText;
  /** Receives stored tokens; none if the user cleared the text. */
  onSubmit: (tokens: string[]) => void;
  onClose: () => void;
}

export function ChordInputSheet(props: ChordInputSheetProps) {
  return (
    <BottomSheet
      title={props.initialText === '' ? 'Add a chord' : 'Change the chord'}
      hasTextInput
      onClose={props.onClose}
    >
      <ChordInput {...props} />
    </BottomSheet>
  );
}

function ChordInput({ initialText, chordText, onSubmit, onClose }: ChordInputSheetProps) {
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  // Most chords pass through an invalid form on the way, such as `Gsu`, so an error waits for the end of typing.
  const [isTyping, setIsTyping] = useState(false);
  const input = readChordInput(text, chordText);
  const error = input.ok || isTyping ? null : input.explanation;
  const spokenTokens = input.ok
    ? input.tokens.map((token) => describeToken(chordText.displayToken(token), chordText.notation))
    : [];

  function submit() {
    setIsTyping(false);
    if (!input.ok) return;
    onClose();
    if (text.trim() !== initialText) onSubmit(input.tokens);
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextInput
          label="Chord"
          value={text}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(newText) => {
            setText(newText);
            setIsTyping(true);
          }}
          onSubmitEditing={submit}
          style={[styles.input, error !== null && styles.invalidInput]}
        />
        <Button title="Set" label="Set chord" onPress={submit} />
      </View>
      <LiveText
        role={error === null ? undefined : 'alert'}
        variant="caption"
        color={error === null ? 'textMuted' : 'danger'}
      >
        {error ?? (spokenTokens.join(', ') || `Such as ${chordText.examples}`)}
      </LiveText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  form: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  input: {
    flex: 1,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
    fontFamily: FONTS.sheetBold,
    fontSize: 22,
  },
  invalidInput: { borderColor: colors.danger },
}));
