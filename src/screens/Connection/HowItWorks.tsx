import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../components/ui';

const STEPS = [
  { key: 'consent', icon: 'shield-halved' },
  { key: 'history', icon: 'clock-rotate-left' },
  { key: 'updates', icon: 'arrows-rotate' },
] as const;

export function HowItWorks({
  provider: { name, color },
}: {
  provider: Provider;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('connections.howItWorks.title')} />
      <ListCard>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={color}
            title={t(`connections.howItWorks.${key}.title`)}
            subtitle={t(`connections.howItWorks.${key}.hint`, { name })}
          />
        ))}
      </ListCard>
    </>
  );
}
