import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, StateMessage } from '../../components/ui';

const RULES = [
  { name: 'preview', icon: 'eye', color: 'blue' },
  { name: 'merge', icon: 'shield-halved', color: 'green' },
  { name: 'undelete', icon: 'trash-arrow-up', color: 'purple' },
] as const;

export function RestoreIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateMessage
        icon="clock-rotate-left"
        color="sky"
        title={t('backup.restore.heading')}
        message={t('backup.restore.message')}
      />
      <ListCard>
        {RULES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`backup.restore.${name}.title`)}
            subtitle={t(`backup.restore.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </>
  );
}
