import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import type { SetPosition } from '../setPosition';

interface SetBarProps {
  set: SetPosition;
  /** Shows the position without any control. */
  isLocked: boolean;
  onShowSongs: () => void;
}

/** The progress through the set: "2 of 5" and the next title. */
export function SetBar({ set, isLocked, onShowSongs }: SetBarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { setlist, index, nextEntry, onStep } = set;
  const progressText = `${index + 1} of ${setlist.entries.length}`;
  const nextText = nextEntry ? `Next: ${nextEntry.song.title}` : 'Last song';
  const texts = (
    <>
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.progress}>
        {progressText}
      </Text>
      <Text color="textMuted" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.next}>
        {nextText}
      </Text>
    </>
  );
  return (
    <View style={{ paddingBottom: bottom }}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${((index + 1) / setlist.entries.length) * 100}%` }]} />
      </View>
      {isLocked ? (
        <View accessible style={[styles.texts, styles.lockedRow]}>
          {texts}
        </View>
      ) : (
        <View style={styles.row}>
          <IconButton icon={ChevronLeft} label="Previous song" disabled={index === 0} onPress={() => onStep(-1)} />
          <Touchable
            label={`${progressText}. ${nextText}`}
            accessibilityHint="Lists the songs of the set"
            onPress={onShowSongs}
            style={[styles.texts, styles.button]}
          >
            {texts}
          </Touchable>
          <IconButton icon={ChevronRight} label="Next song" disabled={!nextEntry} onPress={() => onStep(1)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 2, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.accent },
  row: { flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 2 },
  lockedRow: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  texts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  button: { flex: 1 },
  progress: { flexShrink: 0 },
  next: { flexShrink: 1, fontSize: 14 },
}));
