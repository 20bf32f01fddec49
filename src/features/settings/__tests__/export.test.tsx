import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  exportBackup,
  waitForSharedFile,
} from '../../../../test/support/backupActions';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { MAX_BACKUP_BYTE_COUNT } from '../../../domain/backup/backup';

async function renderSettings() {
  const app = await renderApp({ entries: [buildEntry(), buildEntry()] });
  await pressButton('Settings');
  return app;
}

describe('backup', () => {
  function mockOversizedExport(fileService) {
    const { writeExport } = fileService;
    jest
      .spyOn(fileService, 'writeExport')
      .mockImplementation(async (...parameters) => ({
        ...(await writeExport(...parameters)),
        byteCount: MAX_BACKUP_BYTE_COUNT + 1,
      }));
  }

  it('names the file with the local date', async () => {
    const { fileService } = await renderApp({
      now: '2027-10-15T00:30:00+01:00',
    });

    const file = await exportBackup(fileService);

    expect(file.name).toBe('redolent-backup-2027-10-15.json');
  });

  it('exports once on a double tap', async () => {
    const { fileService } = await renderSettings();
    const row = screen.getByRole('button', { name: /^Export a backup/ });

    act(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await waitForSharedFile(fileService);
    await screen.findByText('Everything, in one file');

    expect(fileService.cachedFiles.size).toBe(1);
  });

  it('stays in Settings while the export is running', async () => {
    const { fileService } = await renderSettings();
    jest
      .spyOn(fileService, 'writeExport')
      .mockReturnValue(new Promise(jest.fn()));
    await pressButton(/^Export a backup/);
    await screen.findByText('Exporting… 100%');

    await pressButton('Back');

    expect(screen.getByText('Exporting… 100%')).toBeOnTheScreen();
  });

  it('offers Retry after a failed write', async () => {
    const { fileService } = await renderSettings();
    jest
      .spyOn(fileService, 'writeExport')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(/^Export a backup/);
    await screen.findByText(/^The backup could not be exported/);

    await pressButton('Retry');

    expect((await waitForSharedFile(fileService)).text).toContain('Wet slate');
  });

  it.each(['Erase', 'Import a backup'])(
    'disables %s while it is running',
    async (title) => {
      const { fileService } = await renderSettings();
      jest
        .spyOn(fileService, 'writeExport')
        .mockReturnValue(new Promise(jest.fn()));

      await pressButton(/^Export a backup/);
      await screen.findByText('Exporting… 100%');

      expect(screen.queryByRole('button', { name: title })).toBeNull();
    },
  );

  it('warns before sharing a file that the import would reject', async () => {
    const { fileService } = await renderSettings();
    mockOversizedExport(fileService);

    await pressButton(/^Export a backup/);

    expect(await screen.findByText('Too large to restore')).toBeOnTheScreen();
    expect(fileService.sharedFiles).toEqual([]);
  });

  it('shares an oversized file on Export anyway', async () => {
    const { fileService } = await renderSettings();
    mockOversizedExport(fileService);
    await pressButton(/^Export a backup/);

    await pressButton('Export anyway');

    expect(fileService.sharedFiles).toHaveLength(1);
  });

  it('keeps the shared file until the next launch', async () => {
    const { fileService, relaunchApp } = await renderApp();
    await exportBackup(fileService);
    expect(fileService.cachedFiles.size).toBe(1);

    await relaunchApp();

    expect(fileService.cachedFiles.size).toBe(0);
  });
});

describe('CSV', () => {
  it('lists the eight files with their row counts', async () => {
    await renderSettings();

    await pressButton(/^Export spreadsheets/);

    const rows = await screen.findAllByRole('button', { name: /^Share / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Share Entries, 2 rows',
      'Share Added lines, 0 rows',
      'Share Bottles, 0 rows',
      'Share Wears, 0 rows',
      'Share Pantry shelves, 0 rows',
      'Share Training sessions, 0 rows',
      'Share Rounds, 0 rows',
      'Share Settings, 1 row',
    ]);
  });

  it('shares only the pressed file', async () => {
    const { fileService } = await renderSettings();
    await pressButton(/^Export spreadsheets/);

    await pressButton(/^Share Added lines/);

    expect(fileService.sharedFiles).toMatchObject([
      { name: 'redolent-entry-comments-2027-10-14.csv' },
    ]);
  });

  it('ignores a second file while the share sheet is open', async () => {
    const { fileService } = await renderSettings();
    jest
      .spyOn(fileService, 'shareFile')
      .mockReturnValue(new Promise(jest.fn()));
    await pressButton(/^Export spreadsheets/);

    await pressButton(/^Share Entries/);
    await pressButton(/^Share Bottles/);

    expect(fileService.shareFile).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after a failed write', async () => {
    const { fileService } = await renderSettings();
    jest
      .spyOn(fileService, 'writeExport')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(/^Export spreadsheets/);

    await pressButton('Retry');

    expect(
      await screen.findByLabelText('Share Entries, 2 rows'),
    ).toBeOnTheScreen();
  });
});
