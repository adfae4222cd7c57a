/** File systems allow 255 bytes. This leaves room for an extension and the " (2)" of a second download. */
const MAX_BASE_NAME_BYTE_COUNT = 200;
const DEFAULT_BASE_NAME = 'Chord sheet';

// `#` and `%` are legal in a file name, but change the meaning of its URI.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|%\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns a name for `title` that is one valid, visible path component on Android, iOS and Windows. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/#/g, '♯').replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ');
  const baseName = truncateToByteCount(safeTitle.replace(/^[. ]+/, ''), MAX_BASE_NAME_BYTE_COUNT)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1 song');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
