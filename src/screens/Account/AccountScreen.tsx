import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../account/hooks';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { Card, ListCard, SectionHeader } from '../../components/ui';
import { DeleteAccountRow } from '../DeleteAll/DeleteAccountRow';
import { LegalLinks } from '../Legal/LegalLinks';
import { AccessButtons } from './AccessButtons';
import { AccountIdentity } from './AccountIdentity';
import { RejectedRows } from './RejectedRows';
import { SignOutRow } from './SignOutRow';
import { SubscriptionCard } from './SubscriptionCard';
import { SyncCard } from './SyncCard';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccountState();
  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} />}>
      <Card tint="accent">
        <AccountIdentity />
        <AccessButtons />
      </Card>
      <SectionHeader title={t('sync.title')} />
      <SyncCard />
      <RejectedRows />
      <SectionHeader title={t('account.subscription.title')} />
      <SubscriptionCard />
      {account && (
        <ListCard>
          <SignOutRow />
          <DeleteAccountRow />
        </ListCard>
      )}
      <LegalLinks />
    </ScrollScreen>
  );
}
