import type { ReactNode } from 'react';
import type { AccidentalPreference } from '../../music/key';
import { describeKey } from '../../music/speech';
import { getSoundingKey } from '../../song/keySetting';
import type { SongSummary } from '../../song/song';
import { describeCapo, formatCapo } from '../key-sheet/keyTexts';
import { KeyBadge } from '../KeyBadge';
import { SummaryRow } from '../SummaryRow';
import { Text } from '../Text';

interface SongRowProps {
  song: SongSummary & { matchingLine?: string | null };
  accidentals: AccidentalPreference;
  trailing?: ReactNode;
}

/** The screen reader's text for a SongRow. */
export function describeSong(song: SongRowProps['song'], accidentals: AccidentalPreference): string {
  const capo = song.capo > 0 && describeCapo(song, accidentals);
  const key = `key of ${describeKey(getSoundingKey(song, accidentals))}`;
  return [song.title, song.artist, key, capo, song.matchingLine].filter(Boolean).join(', ');
}

/** Shows the sounding key, and with a capo also the shapes. */
export function SongRow({ song, accidentals, trailing }: SongRowProps) {
  return (
    <SummaryRow
      leading={<KeyBadge musicalKey={getSoundingKey(song, accidentals)} notation={song.notation} />}
      title={song.title}
      subtitle={song.artist}
      trailing={trailing}
    >
      {song.capo > 0 && (
        <Text variant="captionStrong" color="textMuted">
          {formatCapo(song, accidentals)}
        </Text>
      )}
      {song.matchingLine ? (
        <Text variant="caption" color="accent" numberOfLines={2}>
          {`“${song.matchingLine}”`}
        </Text>
      ) : null}
    </SummaryRow>
  );
}
