import { toPitchClass } from '../../music/note';
import type { KeySetting, SongContent } from '../../song/song';

/** Whether "Reset to original" would change nothing. */
export function isOriginalSetting(song: Pick<SongContent, 'originalCapo'>, setting: KeySetting): boolean {
  return toPitchClass(setting.transposeSteps) === 0 && setting.capo === song.originalCapo;
}
