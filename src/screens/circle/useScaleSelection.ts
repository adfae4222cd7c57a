import { useMemo, useState } from 'react';
import { useSettings } from '../../hooks/settings';
import { getCircleIndex, type AccidentalPreference, type Key, type Mode } from '../../music/key';
import { getKeySignature } from '../../music/keySignature';
import { toPitchClass } from '../../music/note';
import { getTonicKey, SCALES, spellScale, type ScaleType } from '../../music/scale';

interface Selection {
  /** Of the key at the top of the wheel. */
  circleIndex: number;
  scaleType: ScaleType;
  /** Names this one key against the setting, as F# major for a song in F#. It lapses when `setting` changes. */
  spelling?: { accidentals: AccidentalPreference; setting: AccidentalPreference };
}

export type ScaleSelection = ReturnType<typeof useScaleSelection>;

/** The scale that the Circle shows, and the ways to change it. */
export function useScaleSelection() {
  const setting = useSettings().accidentals;
  const [{ circleIndex, scaleType, spelling }, setSelection] = useState<Selection>({
    circleIndex: 0,
    scaleType: 'major',
  });
  const accidentals = spelling?.setting === setting ? spelling.accidentals : setting;
  const scale = useMemo(() => spellScale(circleIndex, scaleType, accidentals), [circleIndex, scaleType, accidentals]);

  // The wheel's worklets capture these, so they keep their identity during a drag.
  const actions = useMemo(
    () => ({
      /** Keeps the scale type. `index` wraps around the circle. */
      turnTo: (index: number) =>
        setSelection((current) => ({ circleIndex: toPitchClass(index), scaleType: current.scaleType })),
      /** Keeps the scale type if the tapped key is on the same ring as the current one. */
      selectWheelKey: (index: number, mode: Mode) =>
        setSelection((current) => ({
          circleIndex: toPitchClass(index),
          scaleType: SCALES[current.scaleType].mode === mode ? current.scaleType : mode,
        })),
      /** Keeps the position, which selects the relative key. */
      selectMode: (mode: Mode) => setSelection((current) => ({ ...current, scaleType: mode })),
      /** Keeps the name of `key` if it has a writable signature. */
      selectKey(key: Key, type: ScaleType = key.mode) {
        const index = getCircleIndex(key);
        const isNamedBySetting = spellScale(index, type, setting).tonic.letter === key.tonic.letter;
        const keyAccidentals = getKeySignature(key) > 0 ? 'sharp' : 'flat';
        setSelection({
          circleIndex: index,
          scaleType: type,
          spelling: isNamedBySetting ? undefined : { accidentals: keyAccidentals, setting },
        });
      },
    }),
    [setting],
  );

  /** The scale of `type` on the same tonic pitch. */
  function getParallelScale(type: ScaleType) {
    return spellScale(getCircleIndex(getTonicKey({ tonic: scale.tonic, type })), type, accidentals);
  }

  return { scale, circleIndex, accidentals, getParallelScale, ...actions };
}
