import { OptionSheet } from '../../components/OptionSheet';
import { formatScale, getTonicKey, SCALE_TYPES, type ScaleType } from '../../music/scale';
import type { ScaleSelection } from './useScaleSelection';

const DESCRIPTIONS: Record<ScaleType, string> = {
  major: 'Bright and settled',
  minor: 'Natural minor: darker and wistful',
  harmonicMinor: 'Minor with a raised 7th, which makes chord V major',
  melodicMinor: 'Minor with a raised 6th and 7th, as in jazz',
  dorian: 'Minor with a raised 6th: folk, soul and funk',
  phrygian: 'Minor with a lowered 2nd: flamenco and metal',
  lydian: 'Major with a raised 4th: floating and dreamy',
  mixolydian: 'Major with a lowered 7th: rock and blues',
  locrian: 'Minor with a lowered 2nd and 5th: never at rest',
};

/** Picks among the nine scales on the current tonic. */
export function ScaleSheet({ selection, onClose }: { selection: ScaleSelection; onClose: () => void }) {
  const { scale, getParallelScale, selectKey } = selection;
  const options = SCALE_TYPES.map((type) => ({
    value: type,
    title: formatScale(getParallelScale(type)),
    description: DESCRIPTIONS[type],
  }));
  return (
    <OptionSheet
      title="Scale"
      options={options}
      value={scale.type}
      onChange={(type) => selectKey(getTonicKey(getParallelScale(type)), type)}
      onClose={onClose}
    />
  );
}
