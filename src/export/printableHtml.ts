import { createTokenDisplay, type DisplayToken } from '../song/chordDisplay';
import { isStanzaBreak, type Line } from '../song/line';
import type { ExportedSong } from './exportedSong';
import { escapeHtml, formatChordLyricHtml, formatChordRowHtml } from './printableLine';
import { splitIntoColumns } from './printColumns';
import { PRINT_STYLE } from './printStyle';
import { separateChordLines } from './separateChordLines';
import { formatCopyright, listSongFacts } from './songFacts';

/** A longer stanza may span pages: moving it whole would leave much of a page empty. */
const MAX_UNBROKEN_STANZA_LINE_COUNT = 9;
/** Tablature shrinks to fit: this many points of font size times columns fill the width of an A4 page. */
const TAB_PAGE_WIDTH_POINT_COLUMNS = 800;
const MIN_TAB_FONT_SIZE_POINTS = 5;
const MAX_TAB_FONT_SIZE_POINTS = 10;

function splitIntoStanzas(lines: Line[]): Line[][] {
  const stanzas: Line[][] = [];
  for (const line of separateChordLines(lines)) {
    if (stanzas.length === 0 || line.type === 'section' || isStanzaBreak(line)) stanzas.push([]);
    if (!isStanzaBreak(line)) stanzas.at(-1)?.push(line);
  }
  return stanzas.filter((stanza) => stanza.length > 0);
}

function formatTablature(rows: string[]): string {
  const columnCount = rows.reduce((maximum, row) => Math.max(maximum, row.length), 1);
  const fittingSize = Math.max(MIN_TAB_FONT_SIZE_POINTS, TAB_PAGE_WIDTH_POINT_COLUMNS / columnCount);
  const fontSize = Math.min(MAX_TAB_FONT_SIZE_POINTS, fittingSize).toFixed(1);
  return `<pre style="font-size: ${fontSize}pt">${escapeHtml(rows.join('\n'))}</pre>`;
}

/** Returns one block a line, except that adjacent rows of tablature form one block. */
function formatBlocks(stanza: Line[], displayToken: DisplayToken): string[] {
  const blocks: string[] = [];
  let tabRows: string[] = [];
  stanza.forEach((line, index) => {
    if (line.type === 'section') blocks.push(`<h2>${escapeHtml(line.text)}</h2>`);
    else if (line.type === 'comment') blocks.push(`<p class="comment">${escapeHtml(line.text)}</p>`);
    else if (line.type === 'chord') blocks.push(formatChordRowHtml(line, displayToken));
    else if (line.type !== 'tab') blocks.push(formatChordLyricHtml(line, displayToken));
    else {
      tabRows.push(line.text);
      if (stanza[index + 1]?.type === 'tab') return;
      blocks.push(formatTablature(tabRows));
      tabRows = [];
    }
  });
  return blocks;
}

/** WebKit ignores `break-after: avoid`, so a label shares an unbroken box with the line below it. */
function formatStanza(stanza: Line[], displayToken: DisplayToken): string {
  const blocks = formatBlocks(stanza, displayToken);
  const unbrokenCount = stanza.length <= MAX_UNBROKEN_STANZA_LINE_COUNT ? blocks.length : 2;
  const unbrokenHtml = `<div class="unbroken">${blocks.slice(0, unbrokenCount).join('\n')}</div>`;
  return `<div class="stanza">${unbrokenHtml}${blocks.slice(unbrokenCount).join('\n')}</div>`;
}

function formatBody(lines: Line[], displayToken: DisplayToken): string {
  const columns = splitIntoColumns(splitIntoStanzas(lines));
  const columnsHtml = columns.map(
    (stanzas) => `<div>${stanzas.map((stanza) => formatStanza(stanza, displayToken)).join('\n')}</div>`,
  );
  return `<div${columns.length > 1 ? ' class="columns"' : ''}>${columnsHtml.join('\n')}</div>`;
}

function formatSong(song: ExportedSong): string {
  const { title, artist, lines, copyright } = song.content;

  return `<article>
<header>
<h1>${escapeHtml(title)}</h1>
${artist && `<p class="artist">${escapeHtml(artist)}</p>`}
<p class="facts">${escapeHtml(listSongFacts(song).join('  ·  '))}</p>
</header>
${formatBody(lines, createTokenDisplay(song.options))}
${copyright && `<footer>${escapeHtml(formatCopyright(copyright))}</footer>`}
</article>`;
}

/** Returns a self-contained document in which each song starts on a new page. */
export function formatPrintableHtml(title: string, songs: ExportedSong[]): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${PRINT_STYLE}</style>
</head>
<body>
${songs.map(formatSong).join('\n')}
</body>
</html>
`;
}
