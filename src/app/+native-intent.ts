const FILE_URI_PATTERN = /^(file|content):\/\//;

/** Sends a file that another app opens with this one to the Import screen. Any other path is left as it is. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  // The router decodes a parameter when it parses the URL and again in `useLocalSearchParams`.
  // Encoding twice preserves the URI's own escapes, which a content provider compares literally.
  return `/import?uri=${encodeURIComponent(encodeURIComponent(path))}`;
}
