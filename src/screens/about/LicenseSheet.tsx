import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Text } from '../../components/Text';

interface LicenseSheetProps {
  name: string;
  text: string;
  libraries: { name: string; copyright: string }[];
  onClose: () => void;
}

export function LicenseSheet({ name, text, libraries, onClose }: LicenseSheetProps) {
  return (
    <BottomSheet title={name} onClose={onClose}>
      {libraries.map((library) => (
        <View key={library.name} accessible>
          <Text variant="label">{library.name}</Text>
          <Text variant="caption" color="textMuted">
            {library.copyright}
          </Text>
        </View>
      ))}
      <Text variant="caption">{text}</Text>
    </BottomSheet>
  );
}
