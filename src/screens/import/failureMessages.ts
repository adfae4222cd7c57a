import type { LucideIcon } from 'lucide-react-native';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';
import Image from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Weight from 'lucide-react-native/icons/weight';
import { MAX_PDF_MEGABYTES, MAX_TEXT_MEGABYTES } from '../../import/importResult';
import { MAX_PDF_PAGE_COUNT } from '../../import/pdf/glyph';
import type { FileFailure } from './importFile';

export const FAILURE_MESSAGES: Record<FileFailure, { icon: LucideIcon; title: string; message: string }> = {
  notPdf: {
    icon: FileQuestionMark,
    title: 'This file is not a PDF',
    message: 'Save the chart as a PDF. For ChordPro or plain text, choose Import text file.',
  },
  damaged: {
    icon: FileX,
    title: 'This PDF is damaged',
    message: 'It may not have downloaded completely. Download or export it again.',
  },
  pdfTooLarge: {
    icon: Weight,
    title: `This PDF is larger than ${MAX_PDF_MEGABYTES} MB`,
    message: 'Save only the pages you need as a new PDF, then import that.',
  },
  tooManyPages: {
    icon: Files,
    title: `This PDF has more than ${MAX_PDF_PAGE_COUNT} pages`,
    message: 'Split it into smaller PDFs. You can import them all at once.',
  },
  passwordRequired: {
    icon: FileLock,
    title: 'This PDF needs a password',
    message: 'Open it in a PDF app, save a copy without the password, then import the copy.',
  },
  noReadableText: {
    icon: Image,
    title: 'This PDF has no readable text',
    message:
      'It is probably a scan or a photo. Look for a PDF in which you can select the words, or paste them as text.',
  },
  extractorFailed: {
    icon: TriangleAlert,
    title: 'Reading this PDF stopped unexpectedly',
    message: 'Your phone may be short of memory. Close other apps and import it again.',
  },
  unreadableFile: {
    icon: FileX,
    title: 'This file could not be opened',
    message: 'If it is in the cloud or in a message, save it to this phone first, then import it.',
  },
  textTooLarge: {
    icon: Weight,
    title: `This text is larger than ${MAX_TEXT_MEGABYTES} MB`,
    message: 'Split it into smaller parts and import those.',
  },
  notText: {
    icon: FileQuestionMark,
    title: 'This is not a chord sheet the app can read',
    message: 'It reads PDF, ChordPro, OnSong and plain text. Save the chart as a PDF or as UTF-8 text.',
  },
  emptyText: {
    icon: FileQuestionMark,
    title: 'There is no song in this text',
    message: 'It has no chords and no lyrics.',
  },
  unexpectedError: {
    icon: TriangleAlert,
    title: 'This file could not be imported',
    message: 'The app could not make sense of its layout. Copy its text and paste that instead.',
  },
};
