import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel } from '../../account/hooks';
import type { RequestFailure } from '../../api/requestFailure';
import { Banner, Button, Card } from '../ui';

interface ListBannersProps {
  loadError: RequestFailure | null;
  /** What a lapsed subscription means for the list's items. */
  expiredMessage: string;
}

/** What concerns every item of a list from the server: a failed refresh, or a lapsed subscription. */
export function ListBanners({
  loadError,
  expiredMessage,
}: ListBannersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useAccessLevel() === 'expired';
  return (
    <>
      {loadError && (
        <Banner
          tone="textMuted"
          icon="clock-rotate-left"
          message={t(`common.request.${loadError}.lastKnown`)}
        />
      )}
      {isExpired && (
        <Card>
          <Banner tone="warning" icon="circle-pause" message={expiredMessage} />
          <Button
            isCompact
            label={t('common.renewSubscription')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </Card>
      )}
    </>
  );
}
