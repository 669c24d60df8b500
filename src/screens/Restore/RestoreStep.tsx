import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';

interface RestoreStepProps {
  footer: ReactNode;
  children: ReactNode;
}

export function RestoreStep({
  footer,
  children,
}: RestoreStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backup.restore.title')} />}
      footer={footer}
    >
      {children}
    </ScrollScreen>
  );
}
