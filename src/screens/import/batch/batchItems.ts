import type { ImportedSong } from '../../../import/importResult';
import { getChordInventory } from '../../../song/editing/chordInventory';
import type { FileFailure } from '../importFile';
import type { FileOutcome } from '../useFileImport';

export interface BatchSong {
  type: 'song';
  id: string;
  song: ImportedSong;
  unrecognizedTokenCount: number;
  unreadablePageNumbers: number[];
  isFirst: boolean;
  isLast: boolean;
}

export type BatchItem =
  | BatchSong
  | { type: 'file'; id: string; fileName: string; unreadablePageNumbers: number[] }
  | { type: 'failure'; id: string; failure: FileFailure };

/** Flattens the outcomes into list rows: each file's name, followed by its songs or its failure. */
export function createBatchItems(outcomes: FileOutcome[]): BatchItem[] {
  return outcomes.flatMap(({ fileName, result }, fileIndex): BatchItem[] => {
    const unreadablePageNumbers = result.ok ? result.unreadablePageNumbers : [];
    const heading: BatchItem = { type: 'file', id: `${fileIndex}`, fileName, unreadablePageNumbers };
    if (!result.ok) return [heading, { type: 'failure', id: `${fileIndex}/failure`, failure: result.failure }];
    const songs = result.songs.map((song, songIndex): BatchItem => ({
      type: 'song',
      id: `${fileIndex}/${songIndex}`,
      song,
      unrecognizedTokenCount: getChordInventory(song.content.lines).unrecognizedTokens.length,
      // In a songbook, an unreadable page cannot be put down to one song.
      unreadablePageNumbers: result.songs.length === 1 ? unreadablePageNumbers : [],
      isFirst: songIndex === 0,
      isLast: songIndex === result.songs.length - 1,
    }));
    return [heading, ...songs];
  });
}
