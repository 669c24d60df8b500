import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../account/hooks';
import type { DeletionScope } from '../../backup/deleteAllData';
import { ListCard, ListRow, Switch } from '../../components/ui';

interface ScopeListProps {
  scope: DeletionScope;
  onChange: (scope: DeletionScope) => void;
}

/** Lists what will be deleted, and lets a signed-in user include the account. */
export function ScopeList({ scope, onChange }: ScopeListProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccountState();
  return (
    <ListCard>
      <ListRow
        icon="mobile-screen"
        iconColor="slate"
        title={t('deletion.device.title')}
        subtitle={t('deletion.device.subtitle')}
      />
      {account && (
        <ListRow
          icon="cloud"
          iconColor="blue"
          title={t('deletion.accountData.title')}
          subtitle={t('deletion.accountData.subtitle')}
        />
      )}
      {account && (
        <ListRow
          title={t('deletion.account')}
          subtitle={account.email}
          accessory={
            <Switch
              label={t('deletion.account')}
              isOn={scope === 'account'}
              onChange={isOn => onChange(isOn ? 'account' : 'accountData')}
            />
          }
        />
      )}
    </ListCard>
  );
}
