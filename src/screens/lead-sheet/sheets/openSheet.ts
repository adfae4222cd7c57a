import type { Chord } from '../../../music/chord';

/** The bottom sheet that is open over a song. */
export type OpenSheet =
  | { name: 'chord'; chord: Chord }
  | {
      name:
        'key' | 'capo' | 'format' | 'menu' | 'display' | 'sections' | 'set' | 'shareSong' | 'shareSet' | 'addToSetlist';
    };
