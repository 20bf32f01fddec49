import { registerRootComponent } from 'expo';

import { applyBrowserShims } from './preview/applyBrowserShims';
import { createDatabaseBenchmarks } from './preview/createDatabaseBenchmarks';
import { createPreview } from './preview/createPreview';
import { DesktopFrame } from './preview/DesktopFrame';
import { PreviewApp } from './preview/PreviewApp';
import { simulateFontScale } from './preview/simulateFontScale';

const desktopMediaQuery = window.matchMedia('(min-width: 900px)');
desktopMediaQuery.addEventListener('change', () => window.location.reload());

if (desktopMediaQuery.matches) {
  // DesktopFrame loads this page in a narrow iframe, which takes the other branch.
  registerRootComponent(DesktopFrame);
} else {
  applyBrowserShims();
  const fontScale = Number(
    new URLSearchParams(window.location.search).get('fontScale'),
  );
  if (fontScale > 1) {
    simulateFontScale(fontScale);
  }
  const preview = createPreview();
  window.preview = preview;
  window.databaseBenchmarks = createDatabaseBenchmarks(preview.services);
  registerRootComponent(() => <PreviewApp preview={preview} />);
}
