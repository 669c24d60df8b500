import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessLevel } from '../../account/hooks';
import { Button, Card, ListRow, Text } from '../../components/ui';
import { useSyncStatus } from '../../sync/hooks';
import { useManualSync } from '../../sync/useManualSync';
import { SyncBadges, SyncProgressBar } from './SyncIndicators';
import { useSyncDescription } from './useSyncDescription';

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const syncManually = useManualSync();
  const accessLevel = useAccessLevel();
  const { isSyncing, pendingCount } = useSyncStatus();
  const { icon, tone, title, lastSyncText, explanation, badges, progress } =
    useSyncDescription();
  return (
    <Card>
      <View style={styles.status}>
        <ListRow
          icon={icon}
          iconColor={tone}
          title={title}
          subtitle={lastSyncText}
        />
      </View>
      {pendingCount > 0 && !progress && <SyncBadges badges={badges} />}
      <SyncProgressBar progress={progress} />
      {explanation ? (
        <Text variant="label" weight="regular" color="textMuted">
          {explanation}
        </Text>
      ) : null}
      {accessLevel === 'active' && (
        <Button
          isCompact
          variant="secondary"
          icon="arrows-rotate"
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={syncManually}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding.
  status: { marginVertical: -10 },
});
