import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/announcements';
import { Text } from '../../components/Text';
import { TextInput, type TextInputProps } from '../../components/TextInput';
import { useIsLargeText } from '../../components/useIsLargeText';

const LABEL_WIDTH = 72;

/** A labeled row of the song's form. Large text puts the label above the value. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }) {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <Text aria-hidden variant="caption" color="textMuted" style={[styles.label, !isStacked && styles.sideLabel]}>
        {label}
      </Text>
      <View style={!isStacked && styles.sideValue}>{children}</View>
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return <ErrorText style={styles.error}>{message}</ErrorText>;
}

export function TextField({ error, caption, ...props }: TextInputProps & { error?: string; caption?: string }) {
  return (
    <FieldRow label={caption ?? props.label}>
      <TextInput accessibilityHint={error} style={styles.input} {...props} />
      {error !== undefined && <FieldError message={error} />}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 14 },
  stackedRow: { paddingHorizontal: 14, paddingTop: 8 },
  label: { fontSize: 14 },
  sideLabel: { minWidth: LABEL_WIDTH, paddingTop: 15, paddingRight: 8 },
  sideValue: { flex: 1 },
  input: { minHeight: 48 },
  error: { paddingBottom: 10 },
});
