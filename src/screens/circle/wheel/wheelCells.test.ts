import { parseNote } from '../../../music/note';
import { getWheelCells } from './wheelCells';

test.each([
  ['G', 'major', 'C:IV G:I D:V Am:ii Em:vi Bm:iii'],
  ['Gb', 'major', 'Cb:IV Gb:I Db:V Abm:ii Ebm:vi Bbm:iii'],
  ['A', 'minor', 'C:III G:VII F:VI Am:i Em:v Dm:iv'],
  ['A', 'harmonicMinor', 'E:V F:VI Am:i Dm:iv'],
  ['B', 'locrian', 'C:II G:VI F:V Am:vii Em:iv B°:i° Dm:iii'],
])('the wheel marks the chords of %s %s', (tonic, type, expected) => {
  const cells = getWheelCells({ tonic: parseNote(tonic), type }, 'auto').filter(({ numeral }) => numeral !== null);
  expect(cells.map(({ name, numeral }) => `${name}:${numeral}`).join(' ')).toBe(expected);
});
