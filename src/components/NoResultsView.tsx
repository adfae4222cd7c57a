import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MessageView } from './MessageView';

const MAX_QUOTED_LENGTH = 40;

export function NoResultsView({ title, searchText }: { title: string; searchText: string }) {
  const characters = Array.from(searchText.trim());
  const quotedText =
    characters.slice(0, MAX_QUOTED_LENGTH).join('') + (characters.length > MAX_QUOTED_LENGTH ? '…' : '');
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.view}>
      <MessageView
        icon={SearchX}
        title={title}
        message={`Nothing matches “${quotedText}”. Try fewer or other words.`}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
