import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeading } from '../../components/ui';
import { useDashboards } from '../../store/hooks';

export function DeletionWarning(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasData = useDashboards().length > 0;
  return (
    <Card tint="danger">
      <CardHeading
        icon="trash-can"
        color="danger"
        title={t('deletion.heading')}
        subtitle={t('deletion.subheading')}
      />
      {hasData && (
        <Button
          variant="secondary"
          isCompact
          icon="file-export"
          label={t('deletion.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      )}
    </Card>
  );
}
