import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupError } from '../../backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '../../backup/backupFormat';
import { StateMessage } from '../ui';
import { FooterError } from './FooterError';

interface BackupErrorProps {
  error: BackupError;
}

function useErrorText({ code, fieldPath }: BackupError): {
  title: string;
  message: string;
} {
  const { t } = useTranslation();
  return {
    title: t(`backup.errors.${code}.title`),
    message: t(`backup.errors.${code}.message`, {
      fieldPath,
      maxMegabytes: String(MAX_BACKUP_MEGABYTES),
    }),
  };
}

export function BackupErrorBanner({ error }: BackupErrorProps): ReactElement {
  const { title, message } = useErrorText(error);
  return <FooterError message={`${title}. ${message}`} />;
}

export function BackupErrorMessage({ error }: BackupErrorProps): ReactElement {
  const errorText = useErrorText(error);
  return (
    <StateMessage
      icon="file-circle-exclamation"
      color="danger"
      {...errorText}
    />
  );
}
