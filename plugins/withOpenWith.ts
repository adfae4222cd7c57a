import type { ConfigPlugin } from 'expo/config-plugins';

const CHORD_SHEET_TYPES = [
  {
    name: 'ChordPro song',
    identifier: 'org.chordpro.song',
    extensions: ['cho', 'chordpro', 'chopro', 'crd', 'pro'],
  },
  { name: 'OnSong song', identifier: 'com.onsongapp.song', extensions: ['onsong'] },
];
const ANDROID_MIME_TYPES = ['application/pdf', 'text/plain', 'application/x-chordpro', 'text/x-chordpro'];

/** The most dots that a path may hold. Android's `pathPattern` does not backtrack, so each count needs a pattern. */
const MAX_PATH_DOT_COUNT = 4;

function createPathPatterns(extension: string): string[] {
  return Array.from({ length: MAX_PATH_DOT_COUNT }, (_, index) => String.raw`.*\\.`.repeat(index + 1) + extension);
}

function createViewFilter(data: Record<string, string>[]) {
  return { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content' }, ...data] };
}

const INTENT_FILTERS = [
  createViewFilter(ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType }))),
  // Android has no MIME type for these extensions.
  createViewFilter([
    { host: '*', mimeType: '*/*' },
    ...CHORD_SHEET_TYPES.flatMap((type) => type.extensions)
      .flatMap(createPathPatterns)
      .map((pathPattern) => ({ pathPattern })),
  ]),
];

const INFO_PLIST = {
  // iOS then hands over a copy in Documents/Inbox, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Chord sheet',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['com.adobe.pdf', 'public.plain-text', ...CHORD_SHEET_TYPES.map((type) => type.identifier)],
    },
  ],
  UTImportedTypeDeclarations: CHORD_SHEET_TYPES.map(({ name, identifier, extensions }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: ['public.plain-text'],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  })),
};

/** Offers the app under "Open with" for PDF, text, ChordPro and OnSong files. src/app/+native-intent.ts routes them. */
const withOpenWith: ConfigPlugin = (config) => {
  config.android = { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), ...INTENT_FILTERS] };
  config.ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } };
  return config;
};

export default withOpenWith;
