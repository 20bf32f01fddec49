import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import type { Preview } from './createPreview';

export function PreviewApp({ preview }: { preview: Preview }): ReactNode {
  const launchCount = useStore(preview.store, (state) => state.launchCount);
  return <App key={launchCount} services={preview.services} />;
}
