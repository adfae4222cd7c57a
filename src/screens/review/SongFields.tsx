import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { TextInputHandle } from '../../components/TextInput';
import { Touchable } from '../../components/Touchable';
import { formatNoteInNotation } from '../../music/notation';
import { describeKey } from '../../music/speech';
import type { SongFieldTexts } from '../../song/editing/songFields';
import { appendLine } from './editor/lineActions';
import { closeLine } from './editor/selectionActions';
import { FieldRow, TextField } from './FieldRow';
import { OriginalKeySheet } from './OriginalKeySheet';
import type { SongForm } from './useSongForm';

interface SongFieldsProps {
  form: SongForm;
  isBlank: boolean;
  hasChords: boolean;
  onOpenDetails: () => void;
}

const KEY_SOURCE_CAPTIONS = { printed: 'as printed', detected: 'detected' };

function summarizeDetails({ originalCapo, tempo, timeSignature, copyright }: SongFieldTexts): string {
  const details = [
    Number(originalCapo) > 0 && `Capo ${originalCapo}`,
    tempo && `${tempo} bpm`,
    timeSignature,
    copyright,
  ];
  return details.filter(Boolean).join(' · ');
}

export function SongFields({ form, isBlank, hasChords, onOpenDetails }: SongFieldsProps) {
  const { texts, errors, key, keySource, editor, updateEditor } = form;
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const artistRef = useRef<TextInputHandle>(null);
  const { notation } = editor.chordText;
  const keyCaption = keySource && (isBlank && !hasChords ? 'automatic' : KEY_SOURCE_CAPTIONS[keySource]);
  const hasLines = editor.lines.length > 0;
  const details = summarizeDetails(texts);
  const hasDetailError = Boolean(errors.originalCapo ?? errors.tempo ?? errors.timeSignature);

  return (
    <>
      <Card>
        <TextField
          label="Title"
          placeholder="Song title"
          value={texts.title}
          error={errors.title}
          autoFocus={isBlank}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onFocus={() => updateEditor(closeLine)}
          onChangeText={(text) => form.setText('title', text)}
          onSubmitEditing={() => artistRef.current?.focus()}
        />
        <TextField
          ref={artistRef}
          label="Artist"
          placeholder="Optional"
          value={texts.artist}
          error={errors.artist}
          autoCapitalize="words"
          returnKeyType={hasLines ? 'done' : 'next'}
          submitBehavior={hasLines ? 'blurAndSubmit' : 'submit'}
          onFocus={() => updateEditor(closeLine)}
          onChangeText={(text) => form.setText('artist', text)}
          onSubmitEditing={hasLines ? undefined : () => updateEditor(appendLine)}
        />
        <LinkField
          caption="Key"
          label={['Key', describeKey(key), keyCaption].filter(Boolean).join(', ')}
          onPress={() => setIsKeySheetOpen(true)}
        >
          <Text style={styles.value}>
            {`${formatNoteInNotation(key.tonic, notation)} ${key.mode}`}
            {keyCaption && <Text variant="caption" color="textMuted">{` · ${keyCaption}`}</Text>}
          </Text>
        </LinkField>
        <LinkField caption="More" label={details ? `More details, ${details}` : 'More details'} onPress={onOpenDetails}>
          <Text
            color={hasDetailError ? 'danger' : details ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.value}
          >
            {hasDetailError ? 'Needs a correction' : details || 'Capo, tempo, credits'}
          </Text>
        </LinkField>
      </Card>
      {isKeySheetOpen && (
        <OriginalKeySheet
          songKey={key}
          notation={notation}
          onChange={form.chooseKey}
          onClose={() => setIsKeySheetOpen(false)}
        />
      )}
    </>
  );
}

interface LinkFieldProps {
  caption: string;
  label: string;
  children: ReactNode;
  onPress: () => void;
}

function LinkField({ caption, label, children, onPress }: LinkFieldProps) {
  return (
    <Touchable label={label} onPress={onPress}>
      <FieldRow label={caption}>
        <View style={styles.link}>
          {children}
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48 },
  value: { flex: 1 },
});
