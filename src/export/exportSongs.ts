import { formatChordProSongs } from './chordPro';
import type { ExportedSong } from './exportedSong';
import { createFileName } from './fileName';
import { keepLyricsOnly } from './lyricsOnly';
import { formatPlainText } from './plainText';
import { formatPrintableHtml } from './printableHtml';

export type ExportFormat = 'pdf' | 'text' | 'chordpro';

export interface ExportRequest {
  format: ExportFormat;
  /** The song's title or the set's name. */
  title: string;
  songs: ExportedSong[];
  isLyricsOnly?: boolean;
}

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  /** For `pdf`, the HTML that the printer prints or renders to `fileName`. Otherwise the file's text. */
  content: string;
}

function removeChords({ content, options }: ExportedSong): ExportedSong {
  return { content: { ...content, lines: keepLyricsOnly(content.lines) }, options };
}

export function exportSongs({ format, title, songs, isLyricsOnly = false }: ExportRequest): ExportedFile {
  const shownSongs = isLyricsOnly ? songs.map(removeChords) : songs;
  switch (format) {
    case 'pdf': {
      const content = formatPrintableHtml(title, shownSongs);
      return { fileName: createFileName(title, 'pdf'), mimeType: 'application/pdf', content };
    }
    case 'text':
      return { fileName: createFileName(title, 'txt'), mimeType: 'text/plain', content: formatPlainText(shownSongs) };
    case 'chordpro':
      return {
        fileName: createFileName(title, 'cho'),
        mimeType: 'text/plain',
        content: formatChordProSongs(shownSongs),
      };
  }
}
