import { describeCapo, formatCapo } from '../../../components/key-sheet/keyTexts';
import { BottomSheet } from '../../../components/BottomSheet';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { useSettings } from '../../../hooks/settings';
import { describeKey } from '../../../music/speech';
import { getSoundingKey } from '../../../song/keySetting';
import { useTheme } from '../../../theme/useTheme';
import type { SetPosition } from '../setPosition';

/** The running order, for skipping to any song. */
export function SetSheet({ set, onClose }: { set: SetPosition; onClose: () => void }) {
  const { accidentals } = useSettings();
  const { colors } = useTheme();
  return (
    <BottomSheet title={set.setlist.name} onClose={onClose} hasRows>
      {set.setlist.entries.map(({ id, song, transposeSteps, capo }, index) => {
        const playedSong = { ...song, transposeSteps, capo };
        const soundingKey = getSoundingKey(playedSong, accidentals);
        return (
          <ListRow
            key={id}
            role="radio"
            aria-checked={index === set.index}
            title={`${index + 1}. ${song.title}`}
            label={`${song.title}, ${describeKey(soundingKey)}`}
            description={capo > 0 ? formatCapo(playedSong, accidentals) : undefined}
            accessibilityHint={capo > 0 ? describeCapo(playedSong, accidentals) : undefined}
            trailing={<KeyBadge musicalKey={soundingKey} notation={song.notation} />}
            style={index === set.index && { backgroundColor: colors.control }}
            onPress={() => {
              onClose();
              set.onSelect(index);
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
