import type { Instrument } from '../../song/settings';
import type { Option } from '../SegmentedControl';

export const INSTRUMENT_OPTIONS: Option<Instrument>[] = [
  { value: 'guitar', title: 'Guitar' },
  { value: 'ukulele', title: 'Ukulele' },
];
