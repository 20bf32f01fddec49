import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { openFirstEntry } from '../../../../test/support/diaryActions';
import { enterText, pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({ entries: [buildEntry({ date: '2024-10-14' })] });
  await openFirstEntry();
  await pressButton('Add a line');
  await enterText('Your line', 'Still there.');
  await pressButton('Save');
});

it('shows a new comment with its date and the age of the entry', () => {
  expect(screen.getByRole('button', { name: /Still there/ })).toHaveTextContent(
    /14 Oct 2027 · 3 years on/,
  );
});

it('keeps createdAt when a comment is edited', async () => {
  await app.foregroundApp('2028-03-01T10:00:00Z');

  await pressButton(/Still there/);
  await enterText('Your line', 'Fading.');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Fading/ })).toHaveTextContent(
    /14 Oct 2027/,
  );
});

it('shows a message when the comment is blank', async () => {
  await pressButton('Add a line');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Write a few words first.',
  );
});

it('deletes a comment that has unsaved edits', async () => {
  await pressButton(/Still there/);
  await enterText('Your line', 'Fading.');

  await pressButton('Delete');
  await pressButton('Delete line');

  expect(screen.getByText(/The lines gather here/)).toBeOnTheScreen();
});

it('deletes the comments with their entry', async () => {
  await pressButton('Delete');
  await pressButton('Delete smell');

  expect(await app.database.selectRows('SELECT id FROM entryComments')).toEqual(
    [],
  );
});
