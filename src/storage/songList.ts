import type { SongSummary } from '../song/song';
import { SONG_SUMMARY_COLUMNS } from './songRows';
import type { Store } from './store';

export const PAGE_SONG_COUNT = 30;

export interface SongListItem extends SongSummary {
  /** The lyric line that a search matched. Null without a search, or if title and artist hold all its words. */
  matchingLine: string | null;
}

/** The sort key of a page's last row. A page costs the same wherever it starts, which an offset would not give. */
export type PageCursor = [sortValue: number, rowId: number];

export interface SongPage {
  songs: SongListItem[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

/** Returns one page of the library, most recently updated first. */
export function listSongs(store: Store, cursor: PageCursor | null = null): Promise<SongPage> {
  return store.read(async (database) => {
    const rows = await database.query<SongSummary & { rowId: number }>(
      `SELECT ${SONG_SUMMARY_COLUMNS}, rowid AS rowId FROM songs
       ${cursor ? 'WHERE (updated_at, rowid) < (?, ?)' : ''}
       ORDER BY updated_at DESC, rowid DESC LIMIT ${PAGE_SONG_COUNT}`,
      cursor ?? [],
    );
    const lastRow = rows[PAGE_SONG_COUNT - 1];
    return {
      songs: rows.map(({ rowId: _rowId, ...summary }) => ({ ...summary, matchingLine: null })),
      nextCursor: lastRow ? [lastRow.updatedAt, lastRow.rowId] : null,
    };
  });
}
