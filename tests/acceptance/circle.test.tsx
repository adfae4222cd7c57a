import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { StyleSheet } from 'react-native';
import { getPolarPoint } from '../../src/screens/circle/wheel/wheelGeometry';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const MAJOR_RING_RADIUS = 0.83;
const MINOR_RING_RADIUS = 0.53;
const CHORD_LABEL_PATTERN = /^(?!Add|Remove).*, chord \d$/;

function openCircle(options = {}) {
  return renderApp({ initialUrl: '/circle', ...options });
}

function getWheel() {
  return screen.getByRole('adjustable', { name: 'Circle of fifths' });
}

function expectWheelValue(text) {
  expect(getWheel()).toHaveAccessibilityValue({ text });
}

function getWheelPosition(steps, relativeRadius) {
  const radius = StyleSheet.flatten(getWheel().props.style).width / 2;
  const { x, y } = getPolarPoint(steps, relativeRadius * radius);
  return { x: radius + x, y: radius + y };
}

async function fireWheelGesture(testId, positions) {
  const events = [
    { state: State.BEGAN, ...positions[0] },
    ...positions.map((position) => ({ state: State.ACTIVE, ...position })),
    { state: State.END, ...positions.at(-1) },
  ];
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(1000);
}

/** Drags along the outer ring. Steps count clockwise from the top. */
function dragWheel(startSteps, endSteps) {
  const movementCount = 24;
  const positions = Array.from({ length: movementCount + 1 }, (_, index) =>
    getWheelPosition(startSteps + ((endSteps - startSteps) * index) / movementCount, MAJOR_RING_RADIUS),
  );
  return fireWheelGesture('wheel-drag', positions);
}

/** The first text of each chip whose label matches `name`. */
function getChordNames(name = CHORD_LABEL_PATTERN) {
  return screen
    .getAllByRole('button', { name })
    .map((chip) => within(chip).getAllByText(/./)[0].props.children)
    .join(' ');
}

async function openLink(key) {
  await act(() => router.navigate({ pathname: '/circle', params: { key } }));
  await advanceTime();
}

describe('the wheel', () => {
  test('acceptance check 7: one step clockwise from C major selects G', async () => {
    await openCircle();
    expectWheelValue('C major, No sharps or flats');
    await dragWheel(0, 1);
    expectWheelValue('G major, 1 sharp');
    expect(screen.getByRole('button', { name: 'Relative key: E minor' })).toHaveTextContent('Relative minorEm');
    expect(screen.getByRole('button', { name: /^Key signature/ })).toHaveTextContent(/1 sharp · F#$/);
    expect(getChordNames()).toBe('G Am Bm C D Em F#°');
  });

  test('acceptance check 8: A minor lists its seven chords', async () => {
    await openCircle();
    await pressControl('Minor', 'radio');
    expectWheelValue('A minor, No sharps or flats');
    expect(getChordNames()).toBe('Am B° C Dm Em F G');
  });

  test('a drag of less than half a step snaps back', async () => {
    await openCircle();
    await dragWheel(0, 0.4);
    expectWheelValue('C major, No sharps or flats');
  });

  test('a counterclockwise drag across the bottom ticks once a step', async () => {
    const app = await openCircle();
    await dragWheel(7.5, 4.5);
    expectWheelValue('E flat major, 3 flats');
    expect(app.services.haptics.playTick).toHaveBeenCalledTimes(3);
  });

  test('a tap selects the key under it after the wheel has turned', async () => {
    await openCircle();
    await dragWheel(0, 2);
    await fireWheelGesture('wheel-tap', [getWheelPosition(1, MINOR_RING_RADIUS)]);
    expectWheelValue('F sharp minor, 3 sharps');
  });

  test.each([
    ['increment', 'G major, 1 sharp'],
    ['decrement', 'F major, 1 flat'],
  ])("a screen reader's %s selects %s", async (actionName, expected) => {
    await openCircle();
    await fireEvent(getWheel(), 'accessibilityAction', { nativeEvent: { actionName } });
    expectWheelValue(expected);
  });

  test.each([
    ['auto', 'Gb Abm Bbm Cb Db Ebm F°'],
    ['sharp', 'F# G#m A#m B C# D#m E#°'],
  ])('under the accidentals setting %s the key opposite C reads %s', async (accidentals, expected) => {
    await openCircle({ settings: { accidentals } });
    await dragWheel(0, 6);
    expect(getChordNames()).toBe(expected);
  });
});

describe('the panel', () => {
  test('the chord format starts from the setting', async () => {
    await openCircle({ settings: { defaultChordFormat: 'seventh' } });
    expect(getChordNames()).toBe('Cmaj7 Dm7 Em7 Fmaj7 G7 Am7 Bm7b5');
  });

  test('the chord format can be switched', async () => {
    await openCircle();
    await pressControl('Chord format, Triads');
    await pressControl('Sus2', 'radio');
    expect(getChordNames()).toBe('Csus2 Dsus2 Esus2 Fsus2 Gsus2 Asus2 B°');
  });

  test('another scale keeps the tonic', async () => {
    await openCircle();
    await pressControl('Scales');
    await pressControl('C Dorian', 'radio');
    expect(screen.getByLabelText('Scale notes: C, D, E flat, F, G, A, B flat')).toBeOnTheScreen();
    expect(getChordNames()).toBe('Cm Dm Eb F Gm A° Bb');
  });

  test('a drag keeps the scale type', async () => {
    await openCircle();
    await pressControl(/^Change scale/);
    await pressControl('C Lydian', 'radio');
    await dragWheel(0, -1);
    expectWheelValue('F Lydian, No sharps or flats');
  });

  test('an enharmonic key can take its other name', async () => {
    await openCircle({ initialUrl: '/circle?key=Db' });
    await pressControl('Spell as C sharp major');
    expectWheelValue('C sharp major, 7 sharps');
  });

  test.each([
    [/^Relative key/, /^A relative key has/],
    [/^Key signature/, /^The key signature lists/],
    [/^Chord 1\./, /^A roman numeral is/],
  ])('the term %s is explained on request', async (name, explanation) => {
    await openCircle();
    expect(screen.queryByText(explanation)).toBeNull();
    await pressControl(name);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });
});

describe('a chord', () => {
  test('shows its notes when tapped', async () => {
    await openCircle();
    await pressControl('D minor, chord 2');
    expect(screen.getByText('D · F · A')).toBeOnTheScreen();
  });

  test('plays as a WAV file', async () => {
    const app = await openCircle();
    await pressControl('Play C');
    const [wavBytes] = app.services.audioPlayer.playWav.mock.lastCall;
    expect(Buffer.from(wavBytes).toString('ascii', 8, 12)).toBe('WAVE');
  });

  test('reports a sound that cannot be played', async () => {
    const app = await openCircle();
    app.services.audioPlayer.playWav.mockRejectedValueOnce(new Error('no output device'));
    await pressControl('Play C');
    expect(screen.getByText("The sound couldn't be played")).toBeOnTheScreen();
  });

  test.each([
    ['guitar', /^Fingering 1 of \d: muted, 3, 2, 0, 1, 0$/],
    ['ukulele', /^Fingering 1 of \d: 0, 0, 0, 3$/],
  ])('shows fingerings for the %s', async (instrument, name) => {
    await openCircle({ settings: { instrument } });
    await pressControl('Fingerings for C');
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('a progression', () => {
  test('is built and edited by taps', async () => {
    await openCircle();
    for (const name of ['Add C, chord 1', 'Add F, chord 4', 'Add G, chord 5']) await pressControl(name);
    await pressControl('Remove F, chord 4, at position 2');
    expect(getChordNames(/^Remove/)).toBe('C G');
  });

  test('follows the wheel', async () => {
    await openCircle();
    await pressControl('Start from chords 1, 5, 6, 4');
    await dragWheel(0, 2);
    expect(getChordNames(/^Remove/)).toBe('D A Bm G');
    expect(screen.getByRole('button', { name: 'Edit progression: D, A, B minor, G' })).toBeOnTheScreen();
  });

  test('marks the chord that sounds', async () => {
    await openCircle();
    await pressControl('Start from chords 2, 5, 1');
    await pressControl('Play progression');
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: /^Remove G/ })).toBeSelected();
  });

  test('can be played again after its end', async () => {
    await openCircle();
    await pressControl('Start from chords 2, 5, 1');
    await pressControl('Play progression');
    await advanceTime(4000);
    expect(screen.getByRole('button', { name: 'Play progression' })).toBeOnTheScreen();
  });

  test.each([
    ['Stop is pressed', () => pressControl('Stop progression')],
    ['the key changes', () => dragWheel(0, 1)],
    ['another tab opens', () => pressControl('Settings', /tab|button/)],
  ])('stops when %s', async (_, interrupt) => {
    const app = await openCircle();
    await pressControl('Start from chords 1, 5, 6, 4');
    await pressControl('Play progression');
    await interrupt();
    expect(app.services.audioPlayer.stop).toHaveBeenCalledTimes(1);
  });

  test('becomes a new song', async () => {
    const app = await openCircle({ initialUrl: '/circle?key=Em' });
    await pressControl('Start from chords 1, 6, 3, 7');
    await pressControl('New song from progression');
    await pressControl('Save');
    const [song] = await app.queryDatabase('SELECT title, original_key FROM songs');
    expect(song).toEqual({ title: 'Song in E minor', original_key: 'Em' });
  });
});

describe('a link from a lead sheet', () => {
  test.each([
    ['F#m', 'F sharp minor, 3 sharps'],
    ['F#', 'F sharp major, 6 sharps'],
    ['Cb', 'C flat major, 7 flats'],
    ['A#', 'B flat major, 2 flats'],
    ['Dbm', 'C sharp minor, 4 sharps'],
    ['nonsense', 'C major, No sharps or flats'],
  ])('to the key %s opens %s', async (key, expected) => {
    await openCircle({ initialUrl: `/circle?key=${encodeURIComponent(key)}` });
    expectWheelValue(expected);
  });

  test('opens the same key again after the wheel has turned', async () => {
    await openCircle();
    await openLink('D');
    await dragWheel(0, 1);
    expectWheelValue('A major, 3 sharps');
    await openLink('D');
    expectWheelValue('D major, 2 sharps');
  });
});
