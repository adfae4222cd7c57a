import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { describeCapo, formatCapo } from '../../../components/key-sheet/keyTexts';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { useSettings } from '../../../hooks/settings';
import { formatKeyInNotation } from '../../../music/notation';
import { describeKey } from '../../../music/speech';
import type { PageDirection } from '../../../services/Services';
import { getSoundingKey } from '../../../song/keySetting';
import type { Song } from '../../../song/song';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import type { Autoscroll } from '../useAutoscroll';
import { UnlockButton } from './UnlockButton';

const PAGE_ACTIONS = [
  { name: 'next', label: 'Next page' },
  { name: 'previous', label: 'Previous page' },
];

interface StageHeaderProps {
  song: Song;
  autoscroll: Autoscroll;
  onTurnPage: (direction: PageDirection) => void;
  onLeave: () => void;
}

/** Says what is being played, and holds no control that could change it. */
export function StageHeader({ song, autoscroll, onTurnPage, onLeave }: StageHeaderProps) {
  const styles = useStyles();
  const { accidentals } = useSettings();
  const soundingKey = getSoundingKey(song, accidentals);
  const hasCapo = song.capo > 0;
  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        aria-label={`${song.title}, ${describeKey(soundingKey)}${hasCapo ? `, ${describeCapo(song, accidentals)}` : ''}`}
        accessibilityActions={PAGE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onTurnPage(nativeEvent.actionName === 'next' ? 'next' : 'previous')}
        style={styles.titles}
      >
        <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {song.title}
        </Text>
        <View style={styles.facts}>
          <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {`Key ${formatKeyInNotation(soundingKey, song.notation)}`}
          </Text>
          {hasCapo && (
            <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatCapo(song, accidentals)}
            </Text>
          )}
        </View>
      </View>
      {autoscroll.canScroll &&
        (autoscroll.isRunning ? (
          <IconButton icon={Pause} label="Pause scrolling" variant="primary" onPress={autoscroll.stop} />
        ) : (
          <IconButton icon={Play} label="Scroll" variant="secondary" onPress={autoscroll.start} />
        ))}
      <UnlockButton onUnlock={onLeave} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
}));
