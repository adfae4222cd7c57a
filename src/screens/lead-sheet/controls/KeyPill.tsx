import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../components/announcements';
import { Stepper } from '../../../components/Stepper';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSettings } from '../../../hooks/settings';
import { formatKeyInNotation } from '../../../music/notation';
import { toNearestSteps } from '../../../music/note';
import { describeKey } from '../../../music/speech';
import { getSoundingKey } from '../../../song/keySetting';
import type { Song } from '../../../song/song';

/** A longer name, such as "Sol#m", takes the room of the word "Key". */
const MAX_CAPTIONED_NAME_LENGTH = 3;

interface KeyPillProps {
  song: Song;
  isCompact: boolean;
  onStep: (step: -1 | 1) => void;
  onPress: () => void;
}

/** `− Key A +2 +`: the sounding key and its distance from the original. Its width does not follow the key's name. */
export function KeyPill({ song, isCompact, onStep, onPress }: KeyPillProps) {
  const soundingKey = getSoundingKey(song, useSettings().accidentals);
  const name = formatKeyInNotation(soundingKey, song.notation);
  const steps = toNearestSteps(song.transposeSteps + song.capo - song.originalCapo);
  const isShortName = name.length <= MAX_CAPTIONED_NAME_LENGTH;
  const captionProps = { variant: 'caption', color: 'textMuted', maxFontSizeMultiplier: 1 } as const;
  useAnnouncement(describeKey(soundingKey));
  return (
    <Stepper decreaseLabel="Transpose down" increaseLabel="Transpose up" onStep={onStep} style={styles.pill}>
      <Touchable
        label={`Key: ${describeKey(soundingKey)}`}
        accessibilityHint="Opens all twelve keys"
        onPress={onPress}
        style={styles.key}
      >
        {!isCompact && isShortName && <Text {...captionProps}>Key</Text>}
        <Text
          variant={isShortName ? 'heading' : 'subheading'}
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.name, isShortName && styles.shortName]}
        >
          {name}
        </Text>
        {steps !== 0 && (isShortName || !isCompact) && (
          <Text {...captionProps}>{steps > 0 ? `+${steps}` : `−${-steps}`}</Text>
        )}
      </Touchable>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexBasis: 124 },
  // The negative margin lends the text the blank sides of − and +.
  key: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3, marginHorizontal: -6 },
  name: { flexShrink: 1 },
  shortName: { fontSize: 20 },
});
