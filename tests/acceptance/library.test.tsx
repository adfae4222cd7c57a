import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { AMAZING_GRACE, CIELITO_LINDO, SCARBOROUGH_FAIR, SHENANDOAH } from '../fixtures/songs';
import { advanceTime, layOutList, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';

const THREE_SONGS = [AMAZING_GRACE, SCARBOROUGH_FAIR, CIELITO_LINDO];

async function openLibrary(library = { songs: THREE_SONGS }) {
  const app = await renderApp(library);
  await layOutList('song-list');
  return app;
}

async function searchFor(text) {
  await fireEvent.changeText(screen.getByLabelText('Search songs'), text);
  await advanceTime();
}

function listTitles() {
  return screen.queryAllByRole('button', { name: /key of/ }).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function swipeLeft(testId) {
  const swipe = createGestureController(testId);
  await act(() => {
    swipe.begin();
    swipe.activate();
    swipe.update({ translationX: -100 });
    swipe.end({ translationX: -100 });
  });
  await advanceTime();
}

async function requestDeletion(title) {
  const row = screen.getByRole('button', { name: new RegExp(`^${title}`) });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

test('acceptance check 1: a fresh install shows the empty state and the Import button', async () => {
  await renderApp();
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import PDF' })).toBeOnTheScreen();
});

test('New blank song opens Review', async () => {
  const app = await renderApp();
  await pressControl('New blank song');
  expect(app.getPathname()).toBe('/review');
});

test('songs are listed newest first', async () => {
  await openLibrary({
    songs: [
      { ...AMAZING_GRACE, updatedAt: 1000 },
      { ...SHENANDOAH, updatedAt: 2000 },
    ],
  });
  expect(listTitles()).toEqual(['Shenandoah', 'Amazing Grace']);
});

test('a row has the title, artist, current key and date', async () => {
  await openLibrary({ songs: [{ ...SCARBOROUGH_FAIR, transposeSteps: 2 }] });
  const row = screen.getByRole('button', { name: 'Scarborough Fair, Traditional, key of F sharp minor, Today' });
  expect(row).toHaveTextContent('F#mScarborough FairTraditionalToday');
});

test('a row with a capo has the sounding key and the shapes', async () => {
  await openLibrary({ songs: [{ ...AMAZING_GRACE, capo: 2 }] });
  expect(screen.getByText('A')).toBeOnTheScreen();
  expect(screen.getByText('Capo 2 · G shapes')).toBeOnTheScreen();
});

test('tapping a row opens its lead sheet', async () => {
  const app = await openLibrary();
  await pressControl(/^Amazing Grace/);
  expect(app.getPathname()).toBe('/song/amazing-grace');
});

test('acceptance check 9: a word from one lyric lists only that song', async () => {
  await openLibrary();
  await searchFor('parsley');
  expect(listTitles()).toEqual(['Scarborough Fair']);
});

test('a lyric match shows its line', async () => {
  await openLibrary();
  await searchFor('wretch');
  expect(screen.getByText('“That saved a wretch like me”')).toBeOnTheScreen();
});

test.each([
  ['CORTES', 'Cielito Lindo'],
  ['q', 'Cielito Lindo'],
  ['fair?', 'Scarborough Fair'],
  ["'twas", 'Amazing Grace'],
])('searching for %s finds %s', async (searchText, title) => {
  await openLibrary();
  await searchFor(searchText);
  expect(listTitles()).toEqual([title]);
});

test.each(['xylophone', '%', '" OR *'])('searching for %s shows the no-results state', async (searchText) => {
  await openLibrary();
  await searchFor(searchText);
  expect(screen.getByText('No songs found')).toBeOnTheScreen();
});

test('clearing the search lists every song again', async () => {
  await openLibrary();
  await searchFor('parsley');
  await pressControl('Clear search');
  expect(listTitles()).toHaveLength(3);
});

test('acceptance check 12: a swiped and deleted song is gone with its lines after a restart', async () => {
  const app = await openLibrary({ songs: [AMAZING_GRACE, SHENANDOAH] });
  await swipeLeft('song-row-amazing-grace');
  await pressControl('Delete');
  await pressControl('Delete song');
  await app.restart();
  await layOutList('song-list');
  expect(listTitles()).toEqual(['Shenandoah']);
  expect(await app.queryDatabase('SELECT DISTINCT song_id FROM lines')).toEqual([{ song_id: 'shenandoah' }]);
});

test('a screen reader deletes a song through the row action', async () => {
  await openLibrary({ songs: [AMAZING_GRACE] });
  await requestDeletion('Amazing Grace');
  await pressControl('Delete song');
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
});

test.each([
  ['Cancel', () => pressControl('Cancel')],
  ['Android back', pressAndroidBack],
])('%s closes the confirm step and keeps the song', async (_, cancelDeletion) => {
  await openLibrary({ songs: [AMAZING_GRACE] });
  await requestDeletion('Amazing Grace');
  await cancelDeletion();
  expect(listTitles()).toEqual(['Amazing Grace']);
});

test('the confirm step names the setlists that hold the song', async () => {
  const setlists = [
    { id: 'sunday', name: 'Sunday', songIds: [AMAZING_GRACE.id] },
    { id: 'folk', name: 'Folk night', songIds: [SCARBOROUGH_FAIR.id] },
  ];
  await openLibrary({ songs: THREE_SONGS, setlists });
  await requestDeletion('Amazing Grace');
  expect(screen.getByText(/removed from 1 setlist: “Sunday”\./)).toBeOnTheScreen();
});
