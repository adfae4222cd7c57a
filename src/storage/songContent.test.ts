import { addSong, createContent, openTestStore } from '../../tests/support/testStore';
import { addSongToSetlist, createSetlist, getSetlist } from './setlists';
import { replaceSongContent, updateSongContent } from './songContent';
import { getSong, updateSongView } from './songs';

/** Saves `newFields` over a song in G that has `view` and is in a setlist with the same key and capo. */
async function saveOverSong(saveContent, { view = {}, newFields }) {
  const store = await openTestStore();
  const { id } = await addSong(store, { sheet: '[G]One\n[C]Two\n[D]Three' });
  await updateSongView(store, id, view);
  const { id: setlistId } = await createSetlist(store, 'Sunday');
  await addSongToSetlist(store, setlistId, id);
  const oldSetlist = await getSetlist(store, setlistId);
  await saveContent(store, id, createContent(newFields));
  const setlist = await getSetlist(store, setlistId);
  return { song: await getSong(store, id), entry: setlist.entries[0], setlist, oldSetlist };
}

describe('an edit', () => {
  test('replaces the content and keeps the view', async () => {
    const [view, newFields] = [{ fontSize: 26, chordFormat: 'triad' }, { title: 'Evening' }];
    const { song } = await saveOverSong(updateSongContent, { view, newFields });
    expect(song).toMatchObject({ ...createContent(newFields), ...view });
  });

  test('of the key name keeps the chords on screen', async () => {
    const { song, entry } = await saveOverSong(updateSongContent, {
      view: { transposeSteps: 2 },
      newFields: { originalKey: 'D' },
    });
    expect([song.transposeSteps, entry.transposeSteps]).toEqual([2, 2]);
  });

  test('of the printed capo moves a capo that was the printed one', async () => {
    const { song, entry } = await saveOverSong(updateSongContent, { newFields: { originalCapo: 2 } });
    expect([song.capo, entry.capo]).toEqual([2, 2]);
  });

  test("of the printed capo keeps the user's own capo", async () => {
    const { song, entry } = await saveOverSong(updateSongContent, {
      view: { capo: 4 },
      newFields: { originalCapo: 2 },
    });
    expect([song.capo, entry.capo]).toEqual([4, 4]);
  });

  test('that changes no entry leaves the setlist as old as it was', async () => {
    const { setlist, oldSetlist } = await saveOverSong(updateSongContent, { newFields: { title: 'Evening' } });
    expect(setlist.updatedAt).toBe(oldSetlist.updatedAt);
  });

  test('of an unknown song rejects', async () => {
    await expect(updateSongContent(await openTestStore(), 'unknown', createContent())).rejects.toThrow('"unknown"');
  });
});

describe('a replacement chart in another key', () => {
  const newFields = { originalKey: 'A', originalCapo: 1 };

  test('shows as printed if the song was not transposed', async () => {
    const { song } = await saveOverSong(replaceSongContent, { newFields });
    expect(song).toMatchObject({ transposeSteps: 0, capo: 1 });
  });

  test('keeps the sounding key that the user chose', async () => {
    const { song } = await saveOverSong(replaceSongContent, { view: { transposeSteps: 3 }, newFields });
    expect(song).toMatchObject({ transposeSteps: 1, capo: 0 });
  });

  test('keeps the sounding key of a setlist entry', async () => {
    const { entry } = await saveOverSong(replaceSongContent, { newFields });
    expect(entry).toMatchObject({ transposeSteps: -2, capo: 0 });
  });

  test('makes the setlist newer, so that a Merge carries both', async () => {
    const { setlist, oldSetlist } = await saveOverSong(replaceSongContent, { newFields });
    expect(setlist.updatedAt).toBeGreaterThan(oldSetlist.updatedAt);
  });

  test('counts the relative minor as the same key', async () => {
    const { entry } = await saveOverSong(replaceSongContent, { newFields: { originalKey: 'Em' } });
    expect(entry.transposeSteps).toBe(0);
  });
});
