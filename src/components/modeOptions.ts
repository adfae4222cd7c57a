import type { Mode } from '../music/key';
import type { Option } from './SegmentedControl';

export const MODE_OPTIONS: Option<Mode>[] = [
  { value: 'major', title: 'Major' },
  { value: 'minor', title: 'Minor' },
];
