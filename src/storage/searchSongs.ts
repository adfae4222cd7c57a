import type { SqlDatabase } from '../services/SqlDatabase';
import type { SongSummary } from '../song/song';
import { foldText } from './foldText';
import { PAGE_SONG_COUNT, type PageCursor, type SongListItem, type SongPage } from './songList';
import { SONG_SUMMARY_COLUMNS } from './songRows';
import { encodeJson } from './sql';
import type { Store } from './store';

/** The trigram index matches nothing shorter. */
const MIN_INDEXED_TERM_LENGTH = 3;
/** Keeps a pasted page of text within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 32;

interface Tier {
  index: string;
  /** Limits an FTS5 query to some of the index's columns. */
  columnFilter: string;
  columns: string[];
}

/** Results come tier by tier. A song belongs to the first tier whose `columns` hold every term. */
const TIERS: Tier[] = [
  { index: 'heading_index', columnFilter: 'title : ', columns: ['title'] },
  { index: 'heading_index', columnFilter: '', columns: ['title', 'artist'] },
  { index: 'full_text_index', columnFilter: '', columns: ['title', 'artist', 'lyrics'] },
];

interface Match extends SongSummary {
  tierIndex: number;
  documentId: number;
  /** Empty in a tier that does not search the lyrics. */
  foldedLyrics: string;
}

/** The terms are the SQL parameters from ?2 on. */
function buildTermCondition({ columns }: Tier, terms: string[]): string {
  const buildTest = (parameterNumber: number) =>
    columns.map((column) => `instr(document.${column}, ?${parameterNumber})`).join(' OR ');
  return terms.map((_term, index) => `(${buildTest(index + 2)})`).join(' AND ');
}

/** Reads a tier in the order of its index, last saved first, so that a common word stops after `rowCount` rows. */
function queryTier(database: SqlDatabase, tier: Tier, terms: string[], beforeDocumentId: number, rowCount: number) {
  const phrases = terms
    .filter((term) => Array.from(term).length >= MIN_INDEXED_TERM_LENGTH)
    .map((term) => `${tier.columnFilter}"${term.replaceAll('"', '""')}"`);
  const isIndexed = phrases.length > 0;
  const source = isIndexed
    ? `${tier.index}(?${terms.length + 2}) AS hit CROSS JOIN search_documents AS document ON document.id = hit.rowid`
    : 'search_documents AS document';
  const documentId = isIndexed ? 'hit.rowid' : 'document.id';
  const tierIndex = TIERS.indexOf(tier);
  const previousTier = TIERS[tierIndex - 1];
  return database.query<Match>(
    `SELECT ${SONG_SUMMARY_COLUMNS}, ${tierIndex} AS tierIndex, document.id AS documentId,
       ${tier.columns.includes('lyrics') ? 'document.lyrics' : "''"} AS foldedLyrics
     FROM ${source} CROSS JOIN songs ON songs.id = document.song_id
     WHERE ${documentId} < CAST(?1 AS INTEGER) AND ${buildTermCondition(tier, terms)}
       ${previousTier ? `AND NOT (${buildTermCondition(previousTier, terms)})` : ''}
     ORDER BY ${documentId} DESC LIMIT ${rowCount}`,
    [beforeDocumentId, ...terms, ...(isIndexed ? [phrases.join(' AND ')] : [])],
  );
}

/** Returns the index of the first line with the whole phrase, or else of the one that holds most of its text. */
function findMatchingLineIndex(foldedLyrics: string, terms: string[]): number {
  const phraseOffset = foldedLyrics.indexOf(terms.join(' '));
  if (phraseOffset >= 0) return foldedLyrics.slice(0, phraseOffset).split('\n').length - 1;
  const scores = foldedLyrics.split('\n').map((line) => terms.filter((term) => line.includes(term)).join('').length);
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return bestScore > 0 ? scores.indexOf(bestScore) : -1;
}

async function addMatchingLines(database: SqlDatabase, matches: Match[], terms: string[]): Promise<SongListItem[]> {
  const lineKeys = matches.map((match) => [match.id, findMatchingLineIndex(match.foldedLyrics, terms)]);
  const lines = await database.query<{ text: string | null }>(
    `SELECT text FROM json_each(?) LEFT JOIN lines ON song_id = value ->> 0 AND "order" = value ->> 1 ORDER BY key`,
    [encodeJson(lineKeys)],
  );
  return matches.map(
    ({ tierIndex: _tierIndex, documentId: _documentId, foldedLyrics: _lyrics, ...summary }, index) => ({
      ...summary,
      matchingLine: lines[index]?.text?.trim() ?? null,
    }),
  );
}

/** Returns one page of the songs whose title, artist and lyrics together contain every word of `searchText`. */
export function searchSongs(store: Store, searchText: string, cursor: PageCursor | null = null): Promise<SongPage> {
  const terms = foldText(searchText).split(' ', MAX_TERM_COUNT);
  const [firstTierIndex, firstDocumentId] = cursor ?? [0, Number.MAX_SAFE_INTEGER];
  return store.read(async (database) => {
    const matches: Match[] = [];
    let beforeDocumentId = firstDocumentId;
    for (const tier of TIERS.slice(firstTierIndex)) {
      matches.push(...(await queryTier(database, tier, terms, beforeDocumentId, PAGE_SONG_COUNT - matches.length)));
      if (matches.length === PAGE_SONG_COUNT) break;
      beforeDocumentId = Number.MAX_SAFE_INTEGER;
    }
    const lastMatch = matches[PAGE_SONG_COUNT - 1];
    return {
      songs: await addMatchingLines(database, matches, terms),
      nextCursor: lastMatch ? [lastMatch.tierIndex, lastMatch.documentId] : null,
    };
  });
}
