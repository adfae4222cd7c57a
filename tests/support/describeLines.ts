/** Writes each line as one string: lyrics with `[C]hords`, and any other type as `type: content`. */
export function describeLines(lines) {
  return lines.map(({ type, text, chords }) => {
    if (type === 'chord') return `chord: ${chords.map(({ chord }) => chord).join(' ')}`;
    if (type !== 'lyric' && type !== 'chordlyric') return `${type}: ${text}`;
    const insertChord = (result, { pos, chord }) => `${result.slice(0, pos)}[${chord}]${result.slice(pos)}`;
    return chords.reduceRight(insertChord, text.padEnd(chords.at(-1)?.pos ?? 0));
  });
}
