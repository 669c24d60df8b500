import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { ListCard } from '../../components/ui';
import { AiAccessRow } from '../AiAccess/AiAccessRow';
import { ConnectionsRow } from '../Connections/ConnectionsRow';
import { HealthImportRow } from '../HealthImport/HealthImportRow';
import { WidgetsRow } from '../Widgets/WidgetsRow';
import { AccountCard } from '../Account/AccountCard';
import { AppearanceRow } from './AppearanceRow';
import { DataCard } from './DataCard';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      <AccountCard />
      <ListCard>
        <ConnectionsRow />
        <HealthImportRow />
        <AiAccessRow />
      </ListCard>
      <ListCard>
        <LanguageRow />
        <AppearanceRow />
        <WidgetsRow />
      </ListCard>
      <DataCard />
    </ScrollScreen>
  );
}
