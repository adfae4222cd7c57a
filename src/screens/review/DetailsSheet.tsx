import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextInput, type TextInputProps } from '../../components/TextInput';
import { parseSongFields, type SongFieldName, type SongFieldTexts } from '../../song/editing/songFields';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { FieldError } from './FieldRow';

interface DetailsSheetProps {
  initialTexts: SongFieldTexts;
  onChange: (name: SongFieldName, text: string) => void;
  onClose: () => void;
}

const FIELDS: (TextInputProps & { name: SongFieldName })[] = [
  { name: 'originalCapo', label: 'Capo', placeholder: 'None', keyboardType: 'number-pad' },
  { name: 'tempo', label: 'Tempo', placeholder: 'Beats a minute', keyboardType: 'number-pad' },
  {
    name: 'timeSignature',
    label: 'Time signature',
    placeholder: 'Such as 4/4',
    keyboardType: 'numbers-and-punctuation',
  },
  {
    name: 'copyright',
    label: 'Copyright',
    placeholder: 'Shown under the song',
    multiline: true,
    submitBehavior: 'blurAndSubmit',
  },
];

export function DetailsSheet(props: DetailsSheetProps) {
  return (
    <BottomSheet
      title="More details"
      action={<Button title="Done" variant="plain" shape="pill" onPress={props.onClose} />}
      hasTextInput
      onClose={props.onClose}
    >
      <DetailFields {...props} />
    </BottomSheet>
  );
}

/** Keeps the texts in its own state, as an input in an Overlay must. */
function DetailFields({ initialTexts, onChange }: DetailsSheetProps) {
  const styles = useStyles();
  const [texts, setTexts] = useState(initialTexts);
  // A tempo of 84 is out of range after its first digit, so the field being typed in shows no error.
  const [typedName, setTypedName] = useState<SongFieldName | null>(null);
  const { errors } = parseSongFields(texts);
  return (
    <View style={styles.fields}>
      {FIELDS.map(({ name, ...inputProps }) => {
        const error = name === typedName ? undefined : errors[name];
        return (
          <View key={name} style={[styles.field, inputProps.keyboardType === 'number-pad' && styles.halfField]}>
            <Text aria-hidden variant="captionStrong" color="textMuted">
              {inputProps.label}
            </Text>
            <TextInput
              {...inputProps}
              value={texts[name]}
              accessibilityHint={error}
              autoCorrect={false}
              returnKeyType="done"
              onChangeText={(text) => {
                setTexts({ ...texts, [name]: text });
                setTypedName(name);
                onChange(name, text);
              }}
              onBlur={() => setTypedName(null)}
              style={[styles.input, error !== undefined && styles.invalidInput]}
            />
            {error !== undefined && <FieldError message={error} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexBasis: '100%', gap: 6 },
  halfField: { flexBasis: '40%' },
  input: {
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  invalidInput: { borderColor: colors.danger },
}));
