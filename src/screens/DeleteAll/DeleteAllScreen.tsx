import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useAccountState } from '../../account/hooks';
import type { DeletionScope } from '../../backup/deleteAllData';
import { FooterError } from '../../components/backup';
import { TextField, useZodForm } from '../../components/form';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { Button, Card } from '../../components/ui';
import { SignedOutNotice, SubscriptionNotice } from './DeletionNotices';
import { DeletionWarning } from './DeletionWarning';
import { ScopeList } from './ScopeList';
import { useDeletion } from './useDeletion';

const CONFIRMATION_WORD = 'DELETE';

type DeleteAllScreenProps = StaticScreenProps<
  { scope?: 'account' } | undefined
>;

export function DeleteAllScreen({ route }: DeleteAllScreenProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccountState();
  const { isDeleting, failure, runDeletion } = useDeletion();
  const confirmationSchema = z
    .string()
    .trim()
    .pipe(
      z.literal(
        CONFIRMATION_WORD,
        t('deletion.confirmationError', { word: CONFIRMATION_WORD }),
      ),
    );
  const { control, handleSubmit } = useZodForm(
    z.object({ confirmation: confirmationSchema }),
    { confirmation: '' },
  );
  const [signedInScope, setSignedInScope] = useState<DeletionScope>(
    route.params?.scope === 'account' ? 'account' : 'accountData',
  );
  const scope = account ? signedInScope : 'device';

  function submitDeletion(): void {
    Keyboard.dismiss();
    runDeletion(scope);
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(
            scope === 'account' ? 'deletion.accountTitle' : 'deletion.title',
          )}
        />
      }
      footer={
        <>
          {failure && <FooterError message={t(`deletion.errors.${failure}`)} />}
          <Button
            variant="primaryDestructive"
            label={t(
              scope === 'account'
                ? 'deletion.accountAction'
                : 'deletion.action',
            )}
            isLoading={isDeleting}
            onPress={handleSubmit(submitDeletion)}
          />
        </>
      }
    >
      <DeletionWarning />
      <ScopeList scope={scope} onChange={setSignedInScope} />
      <SignedOutNotice />
      <SubscriptionNotice scope={scope} />
      <Card>
        <TextField
          control={control}
          name="confirmation"
          label={t('deletion.confirmationLabel', { word: CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          readOnly={isDeleting}
        />
      </Card>
    </ScrollScreen>
  );
}
