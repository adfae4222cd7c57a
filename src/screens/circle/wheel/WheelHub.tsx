import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSignatureCount, getSignatureNotes } from '../../../music/keySignature';
import { formatNote } from '../../../music/note';
import { formatScale, getScaleSignature, SCALES, type Scale } from '../../../music/scale';
import { describeNote } from '../../../music/speech';
import { HUB_RADIUS } from './wheelGeometry';

/** Fractions of the wheel's radius. The box is inscribed in the hub, so that it takes no touch from the rings. */
const BOX_WIDTH = 1.7 * HUB_RADIUS;
const BOX_HEIGHT = 1.05 * HUB_RADIUS;
const KEY_FONT_SIZE = 0.125;
const LONG_NAME_FONT_SIZE = 0.095;
const CAPTION_FONT_SIZE = 0.076;
const ICON_SIZE = 0.09;
const LINE_HEIGHT_EM = 1.22;
/** More notes than this do not fit beside their count. */
const MAX_LISTED_NOTE_COUNT = 1;

function formatSignatureCaption(signature: number): string {
  const notes = getSignatureNotes(signature);
  if (notes.length === 0) return 'No # or b';
  const count = formatSignatureCount(signature);
  return notes.length > MAX_LISTED_NOTE_COUNT ? count : `${count} · ${notes.map(formatNote).join(' ')}`;
}

/** The name and signature of `scale` in the middle of the wheel. A tap on it offers the other scales. */
export function WheelHub({ scale, radius, onPress }: { scale: Scale; radius: number; onPress: () => void }) {
  const isKey = scale.type === SCALES[scale.type].mode;
  const box = { width: BOX_WIDTH * radius, height: BOX_HEIGHT * radius, paddingTop: ICON_SIZE * radius };
  const getTextStyle = (relativeSize: number) => [
    styles.text,
    { fontSize: relativeSize * radius, lineHeight: relativeSize * radius * LINE_HEIGHT_EM },
  ];
  return (
    <Touchable label={`Change scale, ${formatScale(scale, describeNote)}`} onPress={onPress} style={[styles.hub, box]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={getTextStyle(isKey ? KEY_FONT_SIZE : LONG_NAME_FONT_SIZE)}
      >
        {formatScale(scale)}
      </Text>
      <Text color="textMuted" allowFontScaling={false} style={getTextStyle(CAPTION_FONT_SIZE)}>
        {formatSignatureCaption(getScaleSignature(scale))}
      </Text>
      <View>
        <Icon icon={ChevronDown} size={ICON_SIZE * radius} color="textMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hub: { alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
