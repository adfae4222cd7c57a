import { useState } from 'react';
import type { DuplicateChoice } from '../../components/DuplicateTitleDialog';
import { useGuardedSave } from '../../components/useGuardedSave';
import { useCreateSongs, useFindSongsByTitle, useReplaceSongContent, useUpdateSongContent } from '../../hooks/songs';
import type { Song, SongContent } from '../../song/song';
import type { SongSource } from './useSongForm';

/** Saves the reviewed song. An import whose title is taken waits in `duplicate` for the user's choice. */
export function useSaveSong(source: SongSource, onSaved: (song: Song) => void) {
  const findSongsByTitle = useFindSongsByTitle();
  const createSongs = useCreateSongs();
  const updateSongContent = useUpdateSongContent();
  const replaceSongContent = useReplaceSongContent();
  const [duplicate, setDuplicate] = useState<{ id: string; content: SongContent } | null>(null);
  const { isSaving, runSave } = useGuardedSave('The song was not saved. Your changes are still here.', onSaved);

  async function createSong(content: SongContent) {
    return (await createSongs.mutateAsync([content]))[0];
  }

  async function writeUnlessDuplicate(content: SongContent) {
    if (source.type === 'song') return updateSongContent.mutateAsync({ id: source.song.id, content });
    const isImport = source.type === 'draft' && source.draft.keySource !== undefined;
    const [existingSong] = isImport ? await findSongsByTitle(content.title) : [];
    if (!existingSong) return createSong(content);
    setDuplicate({ id: existingSong.id, content });
    return undefined;
  }

  return {
    isSaving,
    save: (content: SongContent) => void runSave(() => writeUnlessDuplicate(content)),
    duplicatePrompt: duplicate && {
      titles: [duplicate.content.title],
      onChoose(choice: DuplicateChoice) {
        setDuplicate(null);
        void runSave(() =>
          choice === 'replace' ? replaceSongContent.mutateAsync(duplicate) : createSong(duplicate.content),
        );
      },
      onCancel: () => setDuplicate(null),
    },
  };
}
