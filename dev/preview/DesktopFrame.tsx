import { useFonts } from 'expo-font';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeProvider } from '../../src/features/startup';
import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { DARK_PALETTE } from '../../src/theme/palette';
import type { Preview } from './createPreview';
import { PreviewControls } from './PreviewControls';

const IFRAME_STYLE: CSSProperties = {
  border: `8px solid ${DARK_PALETTE.outlineVariant}`,
  borderRadius: 32,
  height: 844,
  maxHeight: 'calc(100vh - 48px)',
  width: 390,
};

/** The app at phone size, beside the preview controls. */
export function DesktopFrame(): ReactNode {
  const [preview, setPreview] = useState<Preview>();
  useFonts(FONT_ASSETS);

  return (
    <ThemeProvider>
      <View style={styles.page}>
        <iframe
          title="Redolent"
          src={window.location.href}
          style={IFRAME_STYLE}
          onLoad={(event) =>
            setPreview(event.currentTarget.contentWindow?.preview)
          }
        />
        <View style={styles.controls}>
          {preview && <PreviewControls preview={preview} />}
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 48,
    justifyContent: 'center',
  },
  controls: { height: 844, maxHeight: '92%', width: 360 },
});
