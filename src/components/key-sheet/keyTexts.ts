import type { AccidentalPreference } from '../../music/key';
import { formatKeyInNotation } from '../../music/notation';
import { describeKey } from '../../music/speech';
import { getShapeKey } from '../../song/keySetting';
import type { KeySetting, SongContent } from '../../song/song';

type KeyedSong = Pick<SongContent, 'originalKey' | 'notation'> & KeySetting;

function formatFret(capo: number): string {
  return capo === 0 ? 'No capo' : `Capo ${capo}`;
}

/** Such as "Capo 2 · G shapes". */
export function formatCapo(song: KeyedSong, accidentals: AccidentalPreference): string {
  return `${formatFret(song.capo)} · ${formatKeyInNotation(getShapeKey(song, accidentals), song.notation)} shapes`;
}

/** The screen reader's text for `formatCapo`. */
export function describeCapo(song: KeyedSong, accidentals: AccidentalPreference): string {
  return `${formatFret(song.capo)}, ${describeKey(getShapeKey(song, accidentals))} shapes`;
}
