import { useState } from 'react';
import { View } from 'react-native';
import { showSaveError } from '../../hooks/toasts';
import { MAX_SETLIST_NAME_LENGTH } from '../../song/setlist';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { ErrorText } from '../announcements';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextInput } from '../TextInput';

interface SetlistNameSheetProps {
  title: string;
  submitTitle: string;
  initialName?: string;
  /** The sheet closes when this resolves, and keeps the name when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function SetlistNameSheet(props: SetlistNameSheetProps) {
  return (
    <BottomSheet title={props.title} onClose={props.onClose} hasTextInput>
      <NameForm {...props} />
    </BottomSheet>
  );
}

function NameForm({ submitTitle, initialName = '', onSubmit, onClose }: SetlistNameSheetProps) {
  const styles = useStyles();
  const [name, setName] = useState(initialName);
  const [status, setStatus] = useState<'editing' | 'nameMissing' | 'saving'>('editing');

  function submitName() {
    if (status === 'saving') return;
    if (name.trim() === '') return setStatus('nameMissing');
    setStatus('saving');
    onSubmit(name.trim()).then(onClose, (error: unknown) => {
      setStatus('editing');
      showSaveError("Couldn't save the setlist", error);
    });
  }

  const hasError = status === 'nameMissing' && name.trim() === '';
  return (
    <>
      <View style={styles.field}>
        <TextInput
          label="Setlist name"
          placeholder="Name, such as Sunday morning"
          value={name}
          onChangeText={setName}
          maxLength={MAX_SETLIST_NAME_LENGTH}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={submitName}
          style={[styles.input, hasError && styles.invalidInput]}
        />
        {hasError && <ErrorText>Give the setlist a name.</ErrorText>}
      </View>
      <Button title={submitTitle} isBusy={status === 'saving'} onPress={submitName} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 4 },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  invalidInput: { borderColor: colors.danger },
}));
