import { formatKeyInNotation } from '../music/notation';
import { getDisplayedKey, type ExportedSong } from './exportedSong';

/** The facts under a chart's title. "Key" is always the sounding key, and a capo names the key of its shapes. */
export function listSongFacts({ content, options }: ExportedSong): string[] {
  const capo = content.originalCapo;
  const formatKeyName = (capoFret: number) => formatKeyInNotation(getDisplayedKey(options, capoFret), options.notation);
  const facts = [`Key: ${formatKeyName(capo)}`];
  if (capo > 0) facts.push(`Capo ${capo} (${formatKeyName(0)} shapes)`);
  if (content.tempo !== null) facts.push(`Tempo: ${content.tempo}`);
  if (content.timeSignature !== '') facts.push(`Time: ${content.timeSignature}`);
  return facts;
}

/** Labels a notice that does not start like one, so that a reader and import recognize it. */
export function formatCopyright(copyright: string): string {
  return copyright === '' || /^(?:©|copyright\b)/i.test(copyright) ? copyright : `Copyright: ${copyright}`;
}
