import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/overlay';
import { Button } from '../../components/ui';
import { spacing } from '../../theme';

interface PickerDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Adds Cancel and Done to a picker that has no dialog of its own. */
export function PickerDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: PickerDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onDismiss={onCancel}>
      {children}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={t('common.done')}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1 },
});
