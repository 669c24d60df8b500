import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel } from '../../account/hooks';
import { STATE_STYLES } from '../../connections/describeProblem';
import { useProviderList } from '../../connections/hooks';
import { Banner, Button, Card } from '../ui';

/** What concerns every connection: a list that is out of date, or a lapsed subscription. */
export function AccountBanners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loadError } = useProviderList();
  const isExpired = useAccessLevel() === 'expired';
  return (
    <>
      {loadError && (
        <Banner
          tone="textMuted"
          icon="clock-rotate-left"
          message={t(`connections.loadError.${loadError}.lastKnown`)}
        />
      )}
      {isExpired && (
        <Card>
          <Banner
            {...STATE_STYLES.paused}
            message={t('connections.problems.paused')}
          />
          <Button
            isCompact
            label={t('connections.actions.renew')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </Card>
      )}
    </>
  );
}
