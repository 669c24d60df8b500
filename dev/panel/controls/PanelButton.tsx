import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../src/components/ui';
import { Chip } from './Chip';

interface PanelButtonProps {
  label: string;
  isDestructive?: boolean;
  /** May be async. An error appears below the button. */
  onPress: () => unknown;
}

function waitForPaint(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}

export function PanelButton({
  label,
  isDestructive = false,
  onPress,
}: PanelButtonProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    setErrorText(null);
    // An action can block the thread for seconds, so show the running state first.
    await waitForPaint();
    try {
      await onPress();
    } catch (error) {
      setErrorText(String(error));
    }
    setIsRunning(false);
  }

  const idleColor = isDestructive ? 'danger' : 'text';
  return (
    <>
      <Chip
        label={label}
        color={isRunning ? 'neutral' : idleColor}
        backgroundColor="surfaceInset"
        aria-busy={isRunning}
        disabled={isRunning}
        onPress={runAction}
      />
      {errorText !== null && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}
        >
          {errorText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { width: '100%' } });
