import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExportFormat } from '../../backup/exportData';
import { ListCard, OptionRow } from '../../components/ui';

const OPTIONS = [
  { format: 'backup', icon: 'box-archive', color: 'sky' },
  { format: 'csv', icon: 'table', color: 'teal' },
] as const;

interface FormatOptionsProps {
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

export function FormatOptions({
  selectedFormat,
  onSelect,
}: FormatOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('backup.export.formatTitle')}>
      <ListCard>
        {OPTIONS.map(({ format, icon, color }) => (
          <OptionRow
            key={format}
            icon={icon}
            iconColor={color}
            title={t(`backup.export.${format}.title`)}
            subtitle={t(`backup.export.${format}.subtitle`)}
            isSelected={format === selectedFormat}
            onSelect={() => onSelect(format)}
          />
        ))}
      </ListCard>
    </View>
  );
}
