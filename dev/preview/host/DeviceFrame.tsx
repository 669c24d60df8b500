import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../src/theme';
import { DEVICE_START_EVENT, type PreviewDevice } from '../PreviewDevice';
import { SCREEN_SIZES } from '../screenSizes';

export type FormFactor = 'phone' | 'tablet';

const BEZEL_WIDTH = 10;
const MARGIN = BEZEL_WIDTH + spacing.lg;
const CORNER_RADII = { phone: 46, tablet: 22 };

interface DeviceFrameProps {
  formFactor: FormFactor;
  onStart: (device: PreviewDevice | undefined) => void;
}

/** Runs the app in an iframe, so that its window size and modals are the device's. */
export function DeviceFrame({
  formFactor,
  onStart,
}: DeviceFrameProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    const iframe = iframeRef.current;
    const reportStart = (): void =>
      onStart(iframe?.contentWindow?.previewDevice);
    iframe?.addEventListener(DEVICE_START_EVENT, reportStart);
    return () => iframe?.removeEventListener(DEVICE_START_EVENT, reportStart);
  }, [onStart]);

  const { width, height } = SCREEN_SIZES[formFactor];
  const iframeStyle = {
    width,
    height,
    flexShrink: 0,
    border: `${BEZEL_WIDTH}px solid black`,
    borderRadius: CORNER_RADII[formFactor] + BEZEL_WIDTH,
    boxShadow: '0 0 0 1.5px #58605B, 0 24px 60px -12px #00000066',
    scale: Math.min(
      1,
      availableSize.width / (width + 2 * MARGIN),
      availableSize.height / (height + 2 * MARGIN),
    ),
  };
  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
      style={styles.container}
    >
      <iframe
        ref={iframeRef}
        title="Device"
        src={window.location.href}
        style={iframeStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
