import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateMessage } from '../../components/ui';

interface NoResultsProps {
  query: string;
  hasMetrics: boolean;
  onClear: () => void;
}

export function NoResults({
  query,
  hasMetrics,
  onClear,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = hasMetrics ? 'noResults' : 'noMetrics';
  return (
    <StateMessage
      icon="magnifying-glass"
      title={t(`search.${cause}.title`, { query })}
      message={t(`search.${cause}.message`)}
    >
      <Button
        label={t(`search.${cause}.action`)}
        onPress={hasMetrics ? onClear : navigation.goBack}
      />
    </StateMessage>
  );
}
