import { fireEvent, screen } from '@testing-library/react-native';
import { AMAZING_GRACE, SCARBOROUGH_FAIR, SHENANDOAH, SONGS } from '../fixtures/songs';
import { advanceTime, layOutList, pressControl, renderApp } from '../support/renderApp';

const SUNDAY = { id: 'sunday', name: 'Sunday', songIds: [AMAZING_GRACE.id, SCARBOROUGH_FAIR.id, SHENANDOAH.id] };

const openSetlist = () => renderApp({ initialUrl: '/setlist/sunday', songs: SONGS, setlists: [SUNDAY] });

function listEntries() {
  const labels = screen.queryAllByRole('button', { name: /^\d\. / }).map((row) => row.props.accessibilityLabel);
  return labels.map((label) => label.split(',')[0]).sort();
}

async function typeInto(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

async function chooseSetlistOption(name) {
  await pressControl('Setlist options');
  await pressControl(name);
}

async function chooseEntryOption(title, name) {
  await pressControl(`Options for ${title}`);
  await pressControl(name);
}

async function startNewSetlist() {
  await renderApp({ songs: SONGS });
  await pressControl('Setlists', 'radio');
  await pressControl('New setlist');
}

describe('managing setlists', () => {
  test('a new setlist opens empty under its name', async () => {
    await startNewSetlist();
    await typeInto('Setlist name', ' Easter ');
    await pressControl('Create');
    expect(screen.getByRole('heading', { name: 'Easter' })).toBeOnTheScreen();
    expect(screen.getByText('No songs in this setlist')).toBeOnTheScreen();
  });

  test('a setlist needs a name', async () => {
    await startNewSetlist();
    await pressControl('Create');
    expect(screen.getByText('Give the setlist a name.')).toBeOnTheScreen();
  });

  test('the Setlists segment filters by name', async () => {
    await renderApp({ songs: SONGS, setlists: [SUNDAY, { id: 'cafe', name: 'Café gig' }] });
    await pressControl('Setlists', 'radio');
    await layOutList('setlist-list');
    await typeInto('Search setlists', 'cafe');
    expect(screen.getByRole('button', { name: /songs$/ })).toHaveAccessibleName('Café gig, 0 songs');
  });

  test('a renamed setlist keeps its name after a restart', async () => {
    const app = await openSetlist();
    await chooseSetlistOption('Rename');
    await typeInto('Setlist name', 'Evening');
    await pressControl('Save');
    await app.restart('/setlist/sunday');
    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
  });

  test('a duplicate has the same songs', async () => {
    await openSetlist();
    await chooseSetlistOption('Duplicate');
    await pressControl('Create copy');
    expect(screen.getByRole('heading', { name: 'Sunday copy' })).toBeOnTheScreen();
    expect(listEntries()).toEqual(['1. Amazing Grace', '2. Scarborough Fair', '3. Shenandoah']);
  });

  test('deleting a setlist keeps its songs', async () => {
    const app = await openSetlist();
    await chooseSetlistOption('Delete');
    await pressControl('Delete setlist');
    expect(await app.queryDatabase('SELECT id FROM setlists')).toEqual([]);
    expect(await app.queryDatabase('SELECT id FROM songs')).toHaveLength(SONGS.length);
  });

  test('a link to a deleted setlist says so', async () => {
    await renderApp({ initialUrl: '/setlist/deleted' });
    expect(screen.getByText('This setlist is gone')).toBeOnTheScreen();
  });
});

describe('editing the songs', () => {
  async function openAddSongs() {
    await openSetlist();
    await pressControl('Add songs');
    await layOutList('add-song-list');
  }

  test('a song found by its lyric is added at the end', async () => {
    await openAddSongs();
    await typeInto('Search your library', 'llores');
    await pressControl(/./, 'checkbox');
    await pressControl('Done');
    expect(listEntries().at(-1)).toBe('4. Cielito Lindo');
  });

  test('a second tap takes the added song back', async () => {
    await openAddSongs();
    await pressControl(/^Cielito Lindo/, 'checkbox');
    await pressControl(/^Cielito Lindo/, 'checkbox');
    await pressControl('Done');
    expect(listEntries()).toHaveLength(3);
  });

  test('a song of the setlist can be added again as a reprise', async () => {
    await openAddSongs();
    await pressControl(/^Amazing Grace, Already in this setlist/, 'checkbox');
    await pressControl('Done');
    expect(listEntries().at(-1)).toBe('4. Amazing Grace');
  });

  test('a new order survives a restart', async () => {
    const app = await openSetlist();
    await chooseEntryOption('Shenandoah', 'Move up');
    await app.restart('/setlist/sunday');
    expect(listEntries()).toEqual(['1. Amazing Grace', '2. Shenandoah', '3. Scarborough Fair']);
  });

  test('a removed song leaves the setlist', async () => {
    await openSetlist();
    await chooseEntryOption('Amazing Grace', 'Remove from setlist');
    expect(listEntries()).toEqual(['1. Scarborough Fair', '2. Shenandoah']);
  });
});

describe('key and capo of an entry', () => {
  async function setKeyAndCapo() {
    const app = await openSetlist();
    await chooseEntryOption('Amazing Grace', 'Key and capo');
    await pressControl('A major', 'radio');
    await pressControl(/^Capo 2/);
    await pressControl('Close');
    return app;
  }

  test('survive a restart', async () => {
    const app = await setKeyAndCapo();
    await app.restart('/setlist/sunday');
    const name = '1. Amazing Grace, John Newton, key of A major, Capo 2, G major shapes';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('leave the song in the library unchanged', async () => {
    const app = await setKeyAndCapo();
    await app.restart('/');
    await layOutList('song-list');
    expect(screen.getByRole('button', { name: 'Amazing Grace, John Newton, key of G major, Today' })).toBeOnTheScreen();
  });

  test('are in the shared set', async () => {
    const { services } = await setKeyAndCapo();
    await chooseSetlistOption('Share or print');
    await pressControl('ChordPro');
    const [sharedUri] = services.shareSheet.shareFile.mock.calls[0];
    const chordPro = Buffer.from(await services.fileStorage.readBytes(sharedUri)).toString();
    expect(chordPro.match(/\{(title|capo): .*\}/g)).toEqual([
      '{title: Amazing Grace}',
      '{capo: 2}',
      '{title: Scarborough Fair}',
      '{title: Shenandoah}',
    ]);
  });
});
