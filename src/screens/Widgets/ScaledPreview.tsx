import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITED_FONT_SCALE, useIsLargeText } from '../../theme';

interface ScaledPreviewProps {
  width: number;
  children: ReactNode;
}

/** Lays `children` out at a widget's real `width`, and scales them down to the available one. */
export function ScaledPreview({
  width,
  children,
}: ScaledPreviewProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(width);
  const [height, setHeight] = useState(0);
  // A widget keeps its size with large text, so the text has to shrink into it.
  const layoutWidth = useIsLargeText() ? width * LIMITED_FONT_SCALE : width;
  const scale = Math.min(availableWidth / layoutWidth, 1);
  // A transform leaves the layout unchanged, so margins remove the freed height.
  const marginVertical = (height * (scale - 1)) / 2;
  return (
    <View
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View
        onLayout={event =>
          setHeight(Math.round(event.nativeEvent.layout.height))
        }
        style={{ width: layoutWidth, marginVertical, transform: [{ scale }] }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center' } });
