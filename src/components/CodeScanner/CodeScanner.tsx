import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import type { ScanResponse } from '../../api';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { createStyles, darkColors, ThemeProvider } from '../../libs/theme';
import { createFrameFilter } from '../../libs/utils/barcodes';
import type { ScannedCode } from '../../types/adapters';
import { Screen } from '../Screen';
import { CameraProblemMessage, CameraToolbar, Viewfinder } from './CameraLayer';
import { LookupPanel } from './LookupPanel';
import { useCamera } from './useCamera';
import { useCodeLookup } from './useCodeLookup';

interface CodeScannerProps extends PropsWithChildren {
  /** Shown between the close and torch buttons, in the dark scheme. */
  header?: ReactNode;
  /** Ignores the camera's codes, for example while a sheet is open. */
  isPaused?: boolean;
  /** The match has a product, a deal or both. Scanning continues afterwards. */
  onMatch: (match: ScanResponse) => void;
  /** Receives the text of the search field that an unknown code leads to. */
  onSearch: (query: string) => void;
  onClose: () => void;
}

/** A whole screen that finds a product by camera or typed code. `children` go in its panel. */
export function CodeScanner({
  header,
  isPaused = false,
  onMatch,
  onSearch,
  onClose,
  children,
}: CodeScannerProps) {
  const styles = useStyles();
  const { scanner, clock } = useAdapters();
  const isFocused = useIsFocused();
  const camera = useCamera();
  const lookup = useCodeLookup(onMatch);
  const [filterFrame] = useState(createFrameFilter);
  const [isTyping, setIsTyping] = useState(false);
  const { status } = lookup.state;
  const isScanning = !isTyping && (status === 'idle' || status === 'invalid');

  function handleFrame(codes: ScannedCode[]) {
    const code = filterFrame({
      codes,
      time: clock.now(),
      isPaused: isPaused || !isScanning,
    });
    if (code) {
      lookup.lookUpCode(code);
    }
  }

  return (
    <Screen isFullBleed>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.camera}>
        {camera.viewProps && (
          <scanner.CameraView
            {...camera.viewProps}
            onCodesScanned={handleFrame}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ThemeProvider scheme="dark">
          <CameraToolbar
            isTorchOn={camera.isTorchOn}
            onToggleTorch={camera.hasTorch ? camera.toggleTorch : undefined}
            onClose={onClose}
          >
            {header}
          </CameraToolbar>
          {camera.problem ? (
            <CameraProblemMessage
              problem={camera.problem}
              onRetry={camera.restartCamera}
            />
          ) : (
            <Viewfinder isVisible={isScanning || status === 'pending'} />
          )}
        </ThemeProvider>
        <LookupPanel
          lookup={lookup}
          hasCamera={camera.problem === null}
          isTyping={isTyping}
          onTypingChange={setIsTyping}
          onSearch={onSearch}
        >
          {children}
        </LookupPanel>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  camera: { flex: 1, backgroundColor: darkColors.surface },
}));
