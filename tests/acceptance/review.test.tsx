import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AMAZING_GRACE, SHENANDOAH } from '../fixtures/songs';
import { advanceTime, layOutList, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';
import { blockSongWrites, readSavedSongs } from '../support/savedSongs';

const SONG = { ...SHENANDOAH, sheet: '# Verse\nOh [D]Shenandoah, I [G]long\nA[G]way, you river' };

async function openBlankSong() {
  const app = await renderApp();
  await pressControl('New blank song');
  await layOutList('review-lines');
  return app;
}

async function openSong(song = SONG) {
  const app = await renderApp({ songs: [song], initialUrl: `/song/${song.id}` });
  await act(() => router.push(`/review?songId=${song.id}`));
  await advanceTime();
  await layOutList('review-lines');
  return app;
}

async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function saveSong(app) {
  await pressControl('Save');
  return (await readSavedSongs(app))[0];
}

describe('a blank song', () => {
  test('is not saved without a title, and the field says why', async () => {
    const app = await openBlankSong();
    expect(screen.queryByText('Give the song a title.')).toBeNull();
    expect(await saveSong(app)).toBeUndefined();
    expect(screen.getByText('Give the song a title.')).toBeOnTheScreen();
  });

  test('is written line by line, and its key follows its chords', async () => {
    const app = await openBlankSong();
    await enterText('Title', 'Lantern Song');
    await pressControl('Write the first line');
    for (const text of ['Verse 1', 'Verse 1\n', '[D]Lanterns are [A]lit [G]to[D]night'])
      await enterText('Line text', text);
    expect(await saveSong(app)).toMatchObject({
      title: 'Lantern Song',
      originalKey: 'D',
      lines: ['section: Verse 1', '[D]Lanterns are [A]lit [G]to[D]night'],
    });
  });

  test('does not repeat a line when the next key arrives before the input is cleared', async () => {
    const app = await openBlankSong();
    await enterText('Title', 'Lantern Song');
    await pressControl('Write the first line');
    for (const text of ['one', 'one\n', 'one\nt', 'two']) await enterText('Line text', text);
    expect((await saveSong(app)).lines).toEqual(['one', 'two']);
  });

  test('keeps a key that the user chose', async () => {
    const app = await openBlankSong();
    await enterText('Title', 'Lantern Song');
    await pressControl(/^Key, /);
    await pressControl('Minor', 'radio');
    await pressControl('B minor', 'radio');
    await pressControl('Write the first line');
    await enterText('Line text', '[D]Lanterns are [A]lit');
    expect((await saveSong(app)).originalKey).toBe('Bm');
  });

  test('opens in the Lead Sheet after Save, from where back leads to the Library', async () => {
    const app = await openBlankSong();
    await enterText('Title', 'Lantern Song');
    const { id } = await saveSong(app);
    expect(app.getPathname()).toBe(`/song/${id}`);
    await pressAndroidBack();
    expect(app.getPathname()).toBe('/');
  });

  test('is saved once by a double tap', async () => {
    const app = await openBlankSong();
    await enterText('Title', 'Lantern Song');
    const { onClick } = screen.getByRole('button', { name: 'Save' }).props;
    const tap = () => onClick({ nativeEvent: {} });
    await act(() => [tap(), tap()]);
    await advanceTime();
    expect(await readSavedSongs(app)).toHaveLength(1);
  });

  test('closes without a question while it is empty', async () => {
    const app = await openBlankSong();
    await pressControl('Write the first line');
    await pressControl('Cancel');
    expect(app.getPathname()).toBe('/');
  });
});

describe('a line', () => {
  test('keeps its chords on their syllables when its text changes', async () => {
    const app = await openSong();
    await pressControl(/Shenandoah/);
    await pressControl('Edit text');
    await enterText('Line text', 'Oh dear Shenandoah, I long');
    expect((await saveSong(app)).lines[1]).toBe('Oh dear [D]Shenandoah, I [G]long');
  });

  test('changes its type', async () => {
    const app = await openSong();
    await pressControl('Section, Verse');
    await pressControl('Line type, Section');
    await pressControl('Comment', 'radio');
    expect((await saveSong(app)).lines[0]).toBe('comment: Verse');
  });

  test('is added below the selected one', async () => {
    const app = await openSong();
    await pressControl('Section, Verse');
    await pressControl('Add line below');
    await enterText('Line text', 'Hum');
    expect((await saveSong(app)).lines.slice(0, 2)).toEqual(['section: Verse', 'Hum']);
  });

  test('moves up', async () => {
    const app = await openSong();
    await pressControl(/river/);
    await pressControl('Move line up');
    await pressControl('Move line up');
    expect((await saveSong(app)).lines[0]).toBe('A[G]way, you river');
  });

  test('is deleted', async () => {
    const app = await openSong();
    await pressControl(/Shenandoah/);
    await pressControl('Delete line');
    expect((await saveSong(app)).lines).toEqual(['section: Verse', 'A[G]way, you river']);
  });

  test('comes back with Undo', async () => {
    await openSong();
    await pressControl(/Shenandoah/);
    await pressControl('Delete line');
    expect(screen.queryByRole('button', { name: /Shenandoah/ })).toBeNull();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /Shenandoah/ })).toBeOnTheScreen();
  });
});

describe('a chord', () => {
  test.each([
    ['is added with a syllable and a suggestion', [['No chord on ver', 'radio'], ['Use A']], 'A[G]way, you ri[A]ver'],
    ['is changed with a suggestion', [['Use B minor']], 'A[Bm]way, you river'],
    ['moves by a letter', [['Move chord left']], '[G]Away, you river'],
    ['is removed', [['Remove chord']], 'Away, you river'],
  ])('%s', async (_, controls, expected) => {
    const app = await openSong();
    await pressControl(/river/);
    for (const [name, role] of controls) await pressControl(name, role);
    expect((await saveSong(app)).lines[2]).toBe(expected);
  });

  test("is typed in the song's notation and stored in English", async () => {
    const app = await openSong({ ...SONG, notation: 'german' });
    await pressControl(/river/);
    await pressControl('Change G');
    await enterText('Chord', 'Hm7');
    await pressControl('Set chord');
    expect((await saveSong(app)).lines[2]).toBe('A[Bm7]way, you river');
  });

  test('that is invalid is explained and not set', async () => {
    const app = await openSong();
    await pressControl(/river/);
    await pressControl('Change G');
    await enterText('Chord', 'Gsu4');
    await pressControl('Set chord');
    expect(screen.getByText(/“Gsu4” isn’t a chord/)).toBeOnTheScreen();
    await pressAndroidBack();
    expect((await saveSong(app)).lines[2]).toBe('A[G]way, you river');
  });

  test('that would not transpose is counted and one tap away', async () => {
    await openSong({ ...SONG, sheet: '[D]Oh [Gsu4]hear\n[|][D77x]you[x2]' });
    await pressControl('2 chords to check');
    expect(screen.getByRole('radio', { name: 'Gsu4 on hear, not recognized' })).toBeChecked();
    await pressControl('Use G');
    await pressControl('Next of 1 chord to check');
    expect(screen.getByRole('radio', { name: 'D77x on you, not recognized' })).toBeChecked();
  });
});

describe('more details', () => {
  test('are saved', async () => {
    const app = await openSong();
    await pressControl('More details');
    await enterText('Capo', '2');
    await enterText('Tempo', '72');
    await enterText('Time signature', '6/8');
    await enterText('Copyright', 'Public domain');
    await pressControl('Done');
    expect(await saveSong(app)).toMatchObject({
      originalCapo: 2,
      tempo: 72,
      timeSignature: '6/8',
      copyright: 'Public domain',
    });
  });

  test('that are invalid block Save, which shows the error', async () => {
    const app = await openSong();
    await pressControl('More details');
    await enterText('Capo', '14');
    await pressControl('Done');
    expect((await saveSong(app)).originalCapo).toBe(0);
    expect(screen.getByText('Enter a fret from 0 to 11.')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('returns to the Lead Sheet and keeps the transposition', async () => {
    const app = await openSong({ ...AMAZING_GRACE, transposeSteps: 2 });
    await enterText('Title', 'New Britain');
    expect(await saveSong(app)).toMatchObject({ title: 'New Britain', transposeSteps: 2, tempo: 84 });
    expect(app.getPathname()).toBe('/song/amazing-grace');
  });

  test.each([
    ['Cancel', () => pressControl('Cancel')],
    ['Android back', pressAndroidBack],
  ])('is kept when %s is answered with Keep editing', async (_, leaveScreen) => {
    await openSong();
    await enterText('Title', 'Wide Missouri');
    await leaveScreen();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wide Missouri');
  });

  test('that changes nothing leaves the date of the song', async () => {
    const app = await openSong({ ...SONG, updatedAt: 1000 });
    expect((await saveSong(app)).updatedAt).toBe(1000);
    expect(app.getPathname()).toBe('/song/shenandoah');
  });

  test('is dropped by Discard', async () => {
    const app = await openSong();
    await enterText('Title', 'Wide Missouri');
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(app.getPathname()).toBe('/song/shenandoah');
    expect((await readSavedSongs(app))[0].title).toBe('Shenandoah');
  });

  test('survives a failed save and is saved by the next', async () => {
    const app = await openSong();
    await enterText('Title', 'Wide Missouri');
    const unblockWrites = await blockSongWrites(app);
    await pressControl('Save');
    expect(screen.getByText('The song was not saved. Your changes are still here.')).toBeOnTheScreen();
    await unblockWrites();
    expect((await saveSong(app)).title).toBe('Wide Missouri');
  });
});

test('Android back closes the line panel first, and then an unchanged song without a question', async () => {
  const app = await openSong();
  await pressControl(/river/);
  await pressAndroidBack();
  expect(app.getPathname()).toBe('/review');
  await pressAndroidBack();
  expect(app.getPathname()).toBe('/song/shenandoah');
});

test('a song of 5,000 lines renders only the lines near the screen', async () => {
  await openSong({ ...SONG, sheet: Array(5000).fill('A[G]way').join('\n') });
  expect(screen.getAllByRole('button', { name: /Away/ }).length).toBeLessThan(60);
});

test.each([
  ['/review?songId=deleted', 'This song is gone'],
  ['/review?draftId=expired', 'This draft is no longer open'],
])('%s says "%s"', async (initialUrl, message) => {
  await renderApp({ initialUrl });
  expect(screen.getByText(message)).toBeOnTheScreen();
});
