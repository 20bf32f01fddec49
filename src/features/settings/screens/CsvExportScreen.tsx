import type { ReactNode } from 'react';

import {
  FailureState,
  Screen,
  StackHeader,
  useAsyncResult,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { CsvFileList } from '../components/CsvFileList';
import { TaskProgress } from '../components/TaskProgress';

function CsvExportContent(): ReactNode {
  const exportCsvFiles = useAppStore((state) => state.exportCsvFiles);
  const result = useAsyncResult('csvExport', exportCsvFiles);

  if (result.data !== undefined) {
    return <CsvFileList csvExports={result.data} />;
  }
  if (result.hasFailed) {
    return (
      <FailureState
        title="The spreadsheets could not be made"
        message="Nothing you have written is lost. If the phone is nearly full, free some space and try again."
        onRetry={result.retry}
      />
    );
  }
  return (
    <TaskProgress
      kind="csvExport"
      title="Making your spreadsheets"
      message="One file for each table."
    />
  );
}

export function CsvExportScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Spreadsheets" />}>
      <CsvExportContent />
    </Screen>
  );
}
