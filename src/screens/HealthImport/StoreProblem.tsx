import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateMessage } from '../../components/ui';
import { useHealthStoreName } from '../../health/hooks';
import { useHealthAction } from '../../health/useHealthAction';
import type { HealthAvailability } from '../../platform/health/HealthStore';
import { useServices } from '../../services/ServicesContext';

interface StoreProblemProps {
  availability: Exclude<HealthAvailability, 'available'>;
}

export function StoreProblem({
  availability,
}: StoreProblemProps): ReactElement {
  const { t } = useTranslation();
  const { healthImport, platform } = useServices();
  const store = useHealthStoreName();
  const runAction = useHealthAction();
  const needsUpdate = availability === 'updateRequired';
  return (
    <StateMessage
      icon={needsUpdate ? 'download' : 'heart-circle-xmark'}
      color={needsUpdate ? 'warning' : 'slate'}
      title={t(`health.${availability}.title`, { store })}
      message={t(`health.${availability}.message`)}
    >
      <Button
        label={t(`health.${availability}.action`)}
        onPress={() =>
          runAction(() =>
            needsUpdate
              ? platform.health.openUpdatePage?.()
              : healthImport.importAll(),
          )
        }
      />
    </StateMessage>
  );
}
