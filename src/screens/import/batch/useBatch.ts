import { useState } from 'react';
import type { DuplicateChoice } from '../../../components/DuplicateTitleDialog';
import { useGuardedSave } from '../../../components/useGuardedSave';
import { useCreateSongs, useFindSongsByTitle, useReplaceSongContent } from '../../../hooks/songs';
import type { SongContent } from '../../../song/song';
import type { BatchSong } from './batchItems';

/** The picked songs that would replace a library song, by that song's id. */
type Duplicates = Map<string, BatchSong>;

/** Tracks which of `songs` are picked and which are saved, and saves the picked ones together. */
export function useBatch(songs: BatchSong[], onSaved: (songCount: number) => void) {
  const findSongsByTitle = useFindSongsByTitle();
  const createSongs = useCreateSongs();
  const replaceSongContent = useReplaceSongContent();
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());
  const [savedContents, setSavedContents] = useState<ReadonlyMap<string, SongContent>>(new Map());
  const [duplicates, setDuplicates] = useState<Duplicates | null>(null);
  const { isSaving, runSave } = useGuardedSave('The selected songs were not saved. They are still here.', onSaved);
  const unsavedSongs = songs.filter(({ id }) => !savedContents.has(id));
  const pickedSongs = unsavedSongs.filter(({ id }) => !skippedIds.has(id));

  function markSaved(id: string, content: SongContent) {
    setSavedContents((current) => new Map(current).set(id, content));
  }

  /** A library song is replaced at most once: a second import of its title is added, so that neither is lost. */
  async function findDuplicates(): Promise<Duplicates> {
    const foundDuplicates: Duplicates = new Map();
    const savedTitles = new Set([...savedContents.values()].map(({ title }) => title));
    for (const batchSong of pickedSongs.filter(({ song }) => !savedTitles.has(song.content.title))) {
      const [existingSong] = await findSongsByTitle(batchSong.song.content.title);
      if (existingSong && !foundDuplicates.has(existingSong.id)) foundDuplicates.set(existingSong.id, batchSong);
    }
    return foundDuplicates;
  }

  /** Each replacement is marked as it succeeds, so that a retry after a failure saves no song twice. */
  async function writeSongs(replacements: Duplicates): Promise<number> {
    for (const [existingId, { id, song }] of replacements) {
      await replaceSongContent.mutateAsync({ id: existingId, content: song.content });
      markSaved(id, song.content);
    }
    const replacedSongs = new Set(replacements.values());
    await createSongs.mutateAsync(
      pickedSongs.filter((song) => !replacedSongs.has(song)).map(({ song }) => song.content),
    );
    return pickedSongs.length;
  }

  async function writeUnlessDuplicates(): Promise<number | undefined> {
    const foundDuplicates = await findDuplicates();
    if (foundDuplicates.size === 0) return writeSongs(foundDuplicates);
    setDuplicates(foundDuplicates);
    return undefined;
  }

  return {
    skippedIds,
    savedContents,
    unsavedCount: unsavedSongs.length,
    pickedCount: pickedSongs.length,
    isSaving,
    markSaved,
    toggleSong(id: string) {
      setSkippedIds((current) => {
        const ids = new Set(current);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      });
    },
    setAllPicked: (isPicked: boolean) => setSkippedIds(new Set(isPicked ? [] : songs.map(({ id }) => id))),
    save: () => void runSave(writeUnlessDuplicates),
    duplicatePrompt: duplicates && {
      titles: [...duplicates.values()].map(({ song }) => song.content.title),
      onChoose(choice: DuplicateChoice) {
        setDuplicates(null);
        void runSave(() => writeSongs(choice === 'replace' ? duplicates : new Map<string, BatchSong>()));
      },
      onCancel: () => setDuplicates(null),
    },
  };
}
