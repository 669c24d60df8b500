import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation was called outside ConfirmationProvider');
});

/** Returns a function that opens a dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(
    null,
  );
  const requestConfirmation = useCallback<RequestConfirmation>(
    request =>
      new Promise(resolve =>
        setConfirmation({ isDestructive: true, ...request, resolve }),
      ),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Dialog title={confirmation.title} onDismiss={() => closeDialog(false)}>
          <Text color="textMuted" style={styles.message}>
            {confirmation.message}
          </Text>
          <Button
            variant={
              confirmation.isDestructive ? 'primaryDestructive' : 'primary'
            }
            label={confirmation.confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button
            variant="secondary"
            label={confirmation.cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.md },
});
