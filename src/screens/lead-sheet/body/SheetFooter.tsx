import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';

/** The height of a copyright notice of one row. */
export const COPYRIGHT_HEIGHT = 34;

interface SheetFooterProps {
  copyright: string;
  width: number;
  /** Lets the sheet scroll clear of the floating controls and the home bar. */
  coveredHeight: number;
}

export function SheetFooter({ copyright, width, coveredHeight }: SheetFooterProps) {
  return (
    <View style={[styles.footer, { paddingBottom: coveredHeight }]}>
      {copyright !== '' && (
        <Text variant="caption" color="textMuted" style={[styles.copyright, { width }]}>
          {copyright}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center' }, copyright: { paddingVertical: 8 } });
