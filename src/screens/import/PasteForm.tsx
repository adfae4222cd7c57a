import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorText } from '../../components/announcements';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextInput } from '../../components/TextInput';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { MAX_TEXT_BYTE_COUNT } from '../../import/importResult';
import { importText } from '../../import/text/importText';
import { useServices } from '../../services/ServicesContext';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createStyles } from '../../theme/useTheme';
import { FAILURE_MESSAGES } from './failureMessages';
import type { FileFailure } from './importFile';
import { ImportOutcome } from './ImportOutcome';
import type { FileOutcome } from './useFileImport';

const PLACEHOLDER = [
  'Paste a chart with its chords above the words:',
  ' G            C\nAmazing grace, how sweet',
  'or in brackets:',
  'A[G]mazing grace, [C]how sweet',
].join('\n\n');

function formatFailure(failure: FileFailure): string {
  return `${FAILURE_MESSAGES[failure].title}. ${FAILURE_MESSAGES[failure].message}`;
}

export function PasteForm() {
  const [outcomes, setOutcomes] = useState<FileOutcome[] | null>(null);
  return <Screen>{outcomes ? <ImportOutcome outcomes={outcomes} /> : <PasteInput onImported={setOutcomes} />}</Screen>;
}

function PasteInput({ onImported }: { onImported: (outcomes: FileOutcome[]) => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isEmpty = text.trim() === '';
  const { prompt } = useLeaveGuard(!isEmpty);

  /** Oversized text is refused before the input has to lay it out. */
  function changeText(newText: string) {
    const isTooLarge = newText.length > MAX_TEXT_BYTE_COUNT;
    setError(isTooLarge ? formatFailure('textTooLarge') : null);
    if (!isTooLarge) setText(newText);
  }

  async function pasteClipboard() {
    const clipboardText = await clipboard.readText().catch((readError: unknown) => {
      console.warn('clipboard.readText failed', readError);
      return '';
    });
    if (clipboardText.trim() === '') setError('There is no text to paste. Copy a chord sheet first.');
    else changeText(clipboardText);
  }

  function submit() {
    const result = importText(text, '');
    if (!result.ok) return setError(formatFailure(result.failure));
    Keyboard.dismiss();
    onImported([{ fileName: 'Pasted text', result }]);
  }

  return (
    <>
      <StackHeader title="Paste text">
        <Button title="Continue" shape="pill" disabled={isEmpty} onPress={submit} style={styles.continueButton} />
      </StackHeader>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top - insets.bottom} style={styles.frame}>
        <View style={[styles.form, { paddingBottom: insets.bottom + 12 }]}>
          {error !== null && <ErrorText>{error}</ErrorText>}
          <TextInput
            label="Chord sheet text"
            placeholder={PLACEHOLDER}
            value={text}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            onChangeText={changeText}
            style={styles.input}
          />
          {isEmpty && (
            <Button title="Paste from clipboard" icon={ClipboardPaste} onPress={() => void pasteClipboard()} />
          )}
        </View>
      </KeyboardAvoidingView>
      {prompt && <DiscardDialog title="Discard this text?" prompt={prompt} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  continueButton: { marginRight: 8 },
  frame: { flex: 1 },
  form: { flex: 1, gap: 12, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
  input: {
    flex: 1,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    fontFamily: FONTS.sheet,
    textAlignVertical: 'top',
  },
}));
