import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { createQueryClient } from '../../src/hooks/queryClient';
import { useReorderSetlist, useSetlist, useUpdateEntryKey } from '../../src/hooks/setlists';
import { settingsQuery, useSettings, useUpdateSettings } from '../../src/hooks/settings';
import { useCreateSongs, useDeleteSong, useSong, useSongList, useUpdateSongView } from '../../src/hooks/songs';
import { StoreContext } from '../../src/hooks/StoreContext';
import { transposeBy } from '../../src/song/keySetting';
import { addSongToSetlist, createSetlist, getSetlist } from '../../src/storage/setlists';
import { getSong } from '../../src/storage/songs';
import { addNumberedSongs, createContent, interceptWrites, openTestStore } from '../support/testStore';

const SETTLE_MS = 100;
const transposeUp = (setting) => transposeBy(setting, 1);

let store, queryClient, songId, setlistId, hooks, isDiskFull;

function useHooksUnderTest() {
  return {
    song: useSong(songId).data,
    songs: useSongList().data,
    setlist: useSetlist(setlistId).data,
    settings: useSettings(),
    updateSongView: useUpdateSongView(songId),
    updateEntryKey: useUpdateEntryKey(setlistId),
    reorderSetlist: useReorderSetlist(setlistId),
    updateSettings: useUpdateSettings(),
    createSongs: useCreateSongs().mutateAsync,
    deleteSong: useDeleteSong().mutateAsync,
  };
}

/** Runs `action` with the hooks of one render, as taps within a frame would, and lets the writes finish. */
function runAndSettle(action = () => {}) {
  return act(async () => {
    await action(hooks.current);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  isDiskFull = false;
  const database = interceptWrites(await openNodeDatabase(), () => {
    if (isDiskFull) throw new Error('disk is full');
  });
  store = await openTestStore(database);
  const songs = await addNumberedSongs(store, 2);
  songId = songs[0].id;
  setlistId = (await createSetlist(store, 'Sunday')).id;
  for (const song of songs) await addSongToSetlist(store, setlistId, song.id);

  queryClient = createQueryClient();
  await queryClient.fetchQuery(settingsQuery(store));
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={store}>{children}</StoreContext>
    </QueryClientProvider>
  );
  hooks = (await renderHook(useHooksUnderTest, { wrapper })).result;
  await runAndSettle();
});

test('fast repeated taps lose no step, on screen or in the database', async () => {
  await runAndSettle(({ updateSongView }) => [1, 2, 3, 4, 5].forEach(() => updateSongView(transposeUp)));
  expect(hooks.current.song.transposeSteps).toBe(5);
  expect(await getSong(store, songId)).toEqual(hooks.current.song);
});

test('a view update keeps the identity of the lines', async () => {
  const { lines } = hooks.current.song;
  await runAndSettle(({ updateSongView }) => updateSongView(transposeUp));
  expect(hooks.current.song.lines).toBe(lines);
});

test('a view update shows in the song list', async () => {
  await runAndSettle(({ updateSongView }) => updateSongView(transposeUp));
  expect(hooks.current.songs[0]).toMatchObject({ id: songId, transposeSteps: 1 });
});

test('a read that was under way does not overwrite a view update', async () => {
  await runAndSettle(({ updateSongView }) => {
    void queryClient.invalidateQueries();
    updateSongView(transposeUp);
  });
  expect(hooks.current.song.transposeSteps).toBe(1);
});

test('a failed view update is rolled back with a toast', async () => {
  const showError = jest.spyOn(toast, 'error').mockImplementationOnce(() => 0);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  isDiskFull = true;
  await runAndSettle(({ updateSongView }) => updateSongView(transposeUp));
  expect(hooks.current.song.transposeSteps).toBe(0);
  expect(showError).toHaveBeenCalledWith("Couldn't save that change", expect.anything());
});

test('entry keys and a reorder in one frame all take effect', async () => {
  await runAndSettle(({ setlist, updateEntryKey, reorderSetlist }) => {
    updateEntryKey(setlist.entries[0].id, transposeUp);
    reorderSetlist((entryIds) => [...entryIds].reverse());
    updateEntryKey(setlist.entries[0].id, transposeUp);
  });
  expect(hooks.current.setlist.entries[1]).toMatchObject({ songId, transposeSteps: 2 });
  expect((await getSetlist(store, setlistId)).entries).toEqual(hooks.current.setlist.entries);
});

test('a settings updater sees the update before it', async () => {
  const enlargeFont = ({ defaultFontSize }) => ({ defaultFontSize: defaultFontSize + 1 });
  await runAndSettle(({ updateSettings }) => [1, 2].forEach(() => updateSettings(enlargeFont)));
  expect(hooks.current.settings.defaultFontSize).toBe(20);
});

test('a created song shows in the song list', async () => {
  await runAndSettle(({ createSongs }) => createSongs([createContent({ title: 'New' })]));
  expect(hooks.current.songs[0].title).toBe('New');
});

test('a failed save rejects, so that the screen keeps its draft', async () => {
  isDiskFull = true;
  await runAndSettle(({ createSongs }) => expect(createSongs([createContent()])).rejects.toThrow('disk is full'));
});

test('a deleted song leaves the song query, the list and the setlist', async () => {
  await runAndSettle(({ deleteSong }) => deleteSong(songId));
  const { song, songs, setlist } = hooks.current;
  expect([song, songs.length, setlist.entries.length]).toEqual([null, 1, 1]);
});
