import { screen, waitFor } from '@testing-library/react-native';

import type { FakeFileService } from '../../dev/fakes/createFakeFileService';
import { BACKUP_V1_TEXT } from './backupFixtures';
import { flushUpdates, pressButton } from './interactions';

/** Picks a file on the open import screen, and waits for its preview or its rejection. */
export async function pickBackup(
  fileService: FakeFileService,
  text = BACKUP_V1_TEXT,
  name = 'backup.json',
) {
  fileService.setPickedFile({ name, text });
  await pressButton(/^Choose (a|another) file$/);
  await screen.findByRole('button', {
    name: /^(Restore|Choose another file)$/,
  });
}

export async function confirmRestore() {
  await pressButton('Restore');
  await screen.findByText('Your backup is restored.');
  await flushUpdates();
}

export async function waitForSharedFile(fileService: FakeFileService) {
  await waitFor(() => expect(fileService.sharedFiles).not.toEqual([]));
  await flushUpdates();
  return fileService.sharedFiles[0];
}

// Each of the following starts on a tab.

export async function openImportScreen() {
  await pressButton('Settings');
  await pressButton(/^Import a backup/);
}

export async function importBackup(
  fileService: FakeFileService,
  text?: string,
) {
  await openImportScreen();
  await pickBackup(fileService, text);
  await confirmRestore();
}

export async function exportBackup(fileService: FakeFileService) {
  await pressButton('Settings');
  await pressButton(/^Export a backup/);
  const file = await waitForSharedFile(fileService);
  await pressButton('Back');
  return file;
}

export async function eraseAllData() {
  await pressButton('Settings');
  await pressButton(/^Erase/);
  await pressButton('Erase everything');
  await screen.findByText('Everything has been erased.');
  await flushUpdates();
}
