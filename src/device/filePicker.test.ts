import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PICKED_URI = Platform.select({ ios: 'file:///mock/tmp/Hymn.pdf', android: 'content://documents.example/17' });

async function pickFile(size) {
  const file = new File(PICKED_URI);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync('%PDF-');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'Hymn.pdf', size }] });
  const [pickedFile] = await filePicker.pickFiles({ type: 'pdf', multiple: false });
  return pickedFile;
}

test('a canceled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFiles({ type: 'any', multiple: true })).toEqual([]);
});

test('the PDF picker is limited to PDFs and makes no cache copy', async () => {
  await pickFile(5);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: 'application/pdf',
    multiple: false,
    copyToCacheDirectory: false,
  });
});

test('a picked file has its name and size, and is readable', async () => {
  const { uri, ...description } = await pickFile(5);
  expect(description).toEqual({ name: 'Hymn.pdf', byteCount: 5 });
  expect(await new File(uri).text()).toBe('%PDF-');
});

test('a file whose provider reports no size is measured', async () => {
  expect((await pickFile(null)).byteCount).toBe(5);
});

test("iOS's copy is moved, while Android's original stays", async () => {
  await pickFile(5);
  expect(new File(PICKED_URI).exists).toBe(Platform.OS === 'android');
});
