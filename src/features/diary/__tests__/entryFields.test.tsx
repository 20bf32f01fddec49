import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  addNote,
  listStoredEntries,
  startEntry,
} from '../../../../test/support/diaryActions';
import {
  enterText,
  fireInputEvent,
  pickDate,
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

let database;

beforeEach(async () => {
  const earlierEntry = buildEntry({
    date: '2027-01-05',
    subject: 'Toast',
    place: 'Café Noir',
    people: ['Gran'],
    tagIds: ['coffee'],
  });
  ({ database } = await renderApp({ entries: [earlierEntry] }));
  await startEntry('  Wet slate ');
});

async function saveAndReadEntry() {
  await pressButton('Save');
  const [entry] = await listStoredEntries(database);
  return entry;
}

it('trims the subject', async () => {
  expect(await saveAndReadEntry()).toMatchObject({ subject: 'Wet slate' });
});

it('defaults occurredAt to the local time with its offset', async () => {
  expect(await saveAndReadEntry()).toMatchObject({
    occurredAt: '2027-10-14T10:00:00+01:00',
  });
});

it('shows a message when the subject is blank', async () => {
  await enterText('What did you smell?', '   ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Say what you smelled, even in a word.',
  );
});

it('replaces a line break in the anchor with a space', async () => {
  await enterText('Anchor', 'Like rain,\r\nbut warm.');

  expect(await saveAndReadEntry()).toMatchObject({
    anchor: 'Like rain, but warm.',
  });
});

it('stops the anchor at 140 code points', async () => {
  await enterText('Anchor', '🍋'.repeat(150));

  expect(screen.getByText('140 / 140')).toBeOnTheScreen();
  expect(await saveAndReadEntry()).toMatchObject({ anchor: '🍋'.repeat(140) });
});

it('saves the emotion with its intensity', async () => {
  await pressByRole('radio', 'Trust');
  await pressButton('Intensity: Strong');

  expect(await saveAndReadEntry()).toMatchObject({
    emotion: 'trust',
    intensity: 3,
  });
});

it('clears the emotion and its intensity together', async () => {
  await pressByRole('radio', 'Trust');
  await pressButton('Remove feeling');

  expect(await saveAndReadEntry()).toMatchObject({
    subject: 'Wet slate',
    emotion: null,
    intensity: null,
  });
});

it('includes a person who is typed but not confirmed', async () => {
  await enterText('People', 'Mum');
  await fireInputEvent('People', 'submitEditing');
  await enterText('People', 'Dad ');

  expect(await saveAndReadEntry()).toMatchObject({ people: ['Mum', 'Dad'] });
});

it('suggests people from earlier entries', async () => {
  await fireInputEvent('People', 'focus');
  await pressButton('Gran');

  expect(screen.getByRole('button', { name: 'Remove Gran' })).toBeOnTheScreen();
});

it('suggests a matching place from earlier entries', async () => {
  await fireInputEvent('Place', 'focus');
  await enterText('Place', 'cafe');
  await pressButton('Café Noir');

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Café Noir');
});

it.each([
  ['the recent notes', () => pressButton('Coffee')],
  [
    'its family',
    () => pressButton('Roasted').then(() => pressByRole('checkbox', 'Coffee')),
  ],
])('adds a note from %s', async (_source, selectNote) => {
  await pressButton('Add a note');
  await selectNote();
  await pressButton('Done');

  expect(
    screen.getByRole('button', { name: 'Remove Coffee' }),
  ).toBeOnTheScreen();
});

it('removes a note when its chip is pressed', async () => {
  await addNote('Rose');
  await addNote('Quince');
  await pressButton('Remove Rose');

  expect(await saveAndReadEntry()).toMatchObject({ tagIds: ['quince'] });
});

it('links to a backdated entry after Save', async () => {
  await pressButton('Date: Today');
  await pickDate('2027-10-02');
  await pressButton('Save');
  expect(screen.getByText('Saved to 2 Oct 2027')).toBeOnTheScreen();

  await pressButton('View');

  expect(screen.getByText('Saturday 2 October 2027, 10:00')).toBeOnTheScreen();
});

it('does not accept a date after today', async () => {
  await pressButton('Date: Today');
  await pickDate('2027-10-15');

  expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
});

it('has no text input mode in the date picker', async () => {
  await pressButton('Date: Today');

  expect(screen.queryByLabelText('Type in date')).toBeNull();
});
