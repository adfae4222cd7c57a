import { getRelativeKey, requireKey } from '../music/key';
import { getPitchClass, toNearestSteps } from '../music/note';
import type { SqlDatabase } from '../services/SqlDatabase';
import { getOriginalKeySetting } from '../song/keySetting';
import type { KeySetting, Song, SongContent } from '../song/song';
import { readAllSetlists, writeSetlists } from './setlistRows';
import { readSong, writeSongs } from './songRows';
import { getNextUpdatedAt } from './songs';
import type { Store } from './store';

type ConvertKeySetting = (setting: KeySetting) => KeySetting;

/** The tonic of the major key with the same signature, so that G and Em are zero steps apart. */
function getMajorTonicPitchClass(keyName: string): number {
  const key = requireKey(keyName);
  return getPitchClass((key.mode === 'major' ? key : getRelativeKey(key)).tonic);
}

/** Gives a key setting for a chart in `newKey` the sounding key and capo that it had on the chart in `oldKey`. */
function keepSoundingKey({ transposeSteps, capo }: KeySetting, oldKey: string, newKey: string): KeySetting {
  const steps = getMajorTonicPitchClass(oldKey) - getMajorTonicPitchClass(newKey);
  return { transposeSteps: steps === 0 ? transposeSteps : toNearestSteps(transposeSteps + steps), capo };
}

async function requireSong(database: SqlDatabase, id: string): Promise<Song> {
  const song = await readSong(database, id);
  if (!song) throw new Error(`id must identify a song, got "${id}"`);
  return song;
}

/** A changed setlist gets a new `updatedAt`, so that a Merge carries it to other devices together with the song. */
async function convertEntries(database: SqlDatabase, songId: string, convertSetting: ConvertKeySetting) {
  const changedSetlists = (await readAllSetlists(database)).flatMap((setlist) => {
    const entries = setlist.entries.map((entry) =>
      entry.songId === songId ? { ...entry, ...convertSetting(entry) } : entry,
    );
    const isChanged = JSON.stringify(entries) !== JSON.stringify(setlist.entries);
    return isChanged ? [{ ...setlist, entries, updatedAt: getNextUpdatedAt(setlist.updatedAt) }] : [];
  });
  await writeSetlists(database, changedSetlists);
}

async function writeContent(database: SqlDatabase, song: Song, content: SongContent, setting: KeySetting) {
  const { id, chordFormat, fontSize, scrollSpeed, createdAt } = song;
  const updatedAt = getNextUpdatedAt(song.updatedAt);
  const newSong: Song = { ...content, ...setting, id, chordFormat, fontSize, scrollSpeed, createdAt, updatedAt };
  await writeSongs(database, [newSong]);
  return newSong;
}

/**
 * Saves an edit. A changed `originalKey` corrects the name of the same chords, so transpositions stay and the chords
 * on screen do not move. A capo that was the printed one follows a corrected `originalCapo`, in setlists too.
 */
export function updateSongContent(store: Store, id: string, content: SongContent): Promise<Song> {
  return store.write(async (database) => {
    const song = await requireSong(database, id);
    const followPrintedCapo: ConvertKeySetting = ({ transposeSteps, capo }) => ({
      transposeSteps,
      capo: capo === song.originalCapo ? content.originalCapo : capo,
    });
    await convertEntries(database, id, followPrintedCapo);
    return writeContent(database, song, content, followPrintedCapo(song));
  });
}

/**
 * Puts another chart under the song's id. It may be written in another key, so setlist entries keep their sounding
 * key and capo. The song does too if the user had changed them; otherwise it shows the new chart as printed.
 */
export function replaceSongContent(store: Store, id: string, content: SongContent): Promise<Song> {
  return store.write(async (database) => {
    const song = await requireSong(database, id);
    const convertSetting: ConvertKeySetting = (setting) =>
      keepSoundingKey(setting, song.originalKey, content.originalKey);
    await convertEntries(database, id, convertSetting);
    const isAsPrinted = song.transposeSteps === 0 && song.capo === song.originalCapo;
    return writeContent(database, song, content, isAsPrinted ? getOriginalKeySetting(content) : convertSetting(song));
  });
}
