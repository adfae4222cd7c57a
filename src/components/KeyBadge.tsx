import { StyleSheet, View } from 'react-native';
import { getCircleIndex, type Key } from '../music/key';
import { formatKeyInNotation, type Notation } from '../music/notation';
import { getKeyColor } from '../theme/keyColors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { COMPACT_FONT_SCALE, Text } from './Text';

const MAX_FULL_SIZE_NAME_LENGTH = 3;

export function KeyBadge({ musicalKey, notation }: { musicalKey: Key; notation: Notation }) {
  const { scheme } = useTheme();
  const circleIndex = getCircleIndex(musicalKey);
  const name = formatKeyInNotation(musicalKey, notation);
  return (
    <View style={[styles.badge, { backgroundColor: getKeyColor(circleIndex, 'soft', scheme) }]}>
      <Text
        variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'captionStrong' : 'bodyStrong'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ fontFamily: FONTS.bold, color: getKeyColor(circleIndex, 'text', scheme) }}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
