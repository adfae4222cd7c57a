const SAME_YEAR_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const OTHER_YEAR_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** Names the local day of `timestamp`. A timestamp of 0 means unknown and gives an empty string. */
export function formatDay(timestamp: number, now = new Date()): string {
  if (timestamp === 0) return '';
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return (date.getFullYear() === now.getFullYear() ? SAME_YEAR_FORMAT : OTHER_YEAR_FORMAT).format(date);
}
