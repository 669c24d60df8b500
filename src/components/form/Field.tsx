import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';

export interface FieldProps {
  label: string;
  /** For a control that explains itself, such as by its icon. Its label is still spoken. */
  isLabelHidden?: boolean;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text variant="caption" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
