import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MergeCounts } from '../../backup/mergeBackup';
import { CountGrid } from '../../components/backup';
import { Button, Card, StateMessage, Text } from '../../components/ui';
import { RestoreStep } from './RestoreStep';

export function ResultStep({ counts }: { counts: MergeCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChanges = counts.inserted + counts.updated + counts.undeleted > 0;
  const result = hasChanges ? 'changed' : 'unchanged';
  return (
    <RestoreStep
      footer={
        <Button
          label={t('backup.restore.openDashboards')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      }
    >
      <StateMessage
        icon="circle-check"
        title={t(`backup.restore.${result}.title`)}
        message={t(`backup.restore.${result}.message`)}
      />
      {hasChanges && (
        <Card>
          <Text variant="label" color="textMuted">
            {t('backup.restore.countsTitle')}
          </Text>
          <CountGrid
            names={['inserted', 'undeleted', 'updated', 'unchanged']}
            counts={counts}
          />
        </Card>
      )}
    </RestoreStep>
  );
}
