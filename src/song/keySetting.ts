import { requireKey, transposeKey, type AccidentalPreference, type Key } from '../music/key';
import { getPitchClass, toNearestSteps } from '../music/note';
import { wrapSteps } from '../music/transpose';
import type { KeySetting, SongContent } from './song';

type KeyedSong = Pick<SongContent, 'originalKey'> & KeySetting;

/** The key of the chords on screen: with a capo, the shapes that the guitarist fingers. */
export function getShapeKey(song: KeyedSong, accidentals: AccidentalPreference): Key {
  return transposeKey(requireKey(song.originalKey), song.transposeSteps, accidentals);
}

export function getSoundingKey(song: KeyedSong, accidentals: AccidentalPreference): Key {
  return transposeKey(requireKey(song.originalKey), song.transposeSteps + song.capo, accidentals);
}

export function transposeBy({ transposeSteps, capo }: KeySetting, steps: number): KeySetting {
  return { transposeSteps: wrapSteps(transposeSteps + steps), capo };
}

/** Keeps the capo and changes the shapes, so that the song sounds in `soundingKey`. */
export function transposeToKey({ originalKey, capo }: KeyedSong, soundingKey: Key): KeySetting {
  const steps = getPitchClass(soundingKey.tonic) - getPitchClass(requireKey(originalKey).tonic) - capo;
  return { transposeSteps: toNearestSteps(steps), capo };
}

/** Keeps the sounding key and changes the shapes. */
export function setCapo(setting: KeySetting, capo: number): KeySetting {
  return { transposeSteps: wrapSteps(setting.transposeSteps + setting.capo - capo), capo };
}

export function getOriginalKeySetting({ originalCapo }: Pick<SongContent, 'originalCapo'>): KeySetting {
  return { transposeSteps: 0, capo: originalCapo };
}
