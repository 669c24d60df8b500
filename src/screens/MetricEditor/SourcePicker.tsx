import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlusBadge } from '../../components/account/PlusBadge';
import { OptionDialog } from '../../components/overlay';
import { ListRow } from '../../components/ui';
import { useSources, type Source, type SourceKind } from '../../sources';
import type { MetricEditor } from './useMetricEditor';

const KIND_ICONS = {
  health: { icon: 'heart-pulse', iconColor: 'red' },
  external: { icon: 'link', iconColor: 'teal' },
} as const;

interface SourcePickerProps {
  kind: SourceKind;
  editor: MetricEditor;
}

function describeSelection(
  { kind, editor: { source, values } }: SourcePickerProps,
  linkableSources: Source[],
  t: TFunction,
): ComponentProps<typeof ListRow> {
  if (source) {
    const { originName: origin, name, unit: sourceUnit } = source;
    const { unit } = values;
    return {
      icon: source.icon,
      iconColor: source.color,
      title: t('metricEditor.source.title', { origin, name }),
      subtitle:
        unit === sourceUnit
          ? t('metricEditor.source.automatic')
          : t('metricEditor.source.converted', { sourceUnit, unit }),
    };
  }
  if (values.sourceRef !== null) {
    return {
      ...KIND_ICONS[kind],
      title: t('metricEditor.source.unknown'),
      subtitle: t('metricEditor.source.unknownHint'),
    };
  }
  if (linkableSources.length > 0) {
    return { ...KIND_ICONS[kind], title: t('metricEditor.source.choose') };
  }
  return {
    ...KIND_ICONS[kind],
    title: t(`metricEditor.source.setUp.${kind}.title`),
    subtitle: t(`metricEditor.source.setUp.${kind}.hint`),
  };
}

/** Shows the chosen source, and opens the list of sources or, without any, their set-up. */
export function SourcePicker(props: SourcePickerProps): ReactElement {
  const { kind, editor } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkableSources = useSources().filter(
    source => source.kind === kind && source.isLinkable,
  );
  const [isDialogOpen, setIsDialogOpen] = useState(
    editor.values.sourceRef === null && linkableSources.length > 0,
  );

  function openPicker(): void {
    if (linkableSources.length > 0) {
      setIsDialogOpen(true);
    } else if (kind === 'health') {
      navigation.navigate('HealthImport');
    } else {
      navigation.navigate('Connections');
    }
  }

  function selectSource(sourceRef: string): void {
    const source = linkableSources.find(item => item.sourceRef === sourceRef);
    if (source && sourceRef !== editor.values.sourceRef) {
      editor.selectSource(source);
    }
  }

  return (
    <>
      <ListRow
        {...describeSelection(props, linkableSources, t)}
        accessory={kind === 'external' && <PlusBadge />}
        onPress={openPicker}
      />
      {isDialogOpen && (
        <OptionDialog
          title={t('metricEditor.source.choose')}
          options={linkableSources.map(source => ({
            value: source.sourceRef,
            title: source.name,
            subtitle: source.originName,
            icon: source.icon,
            iconColor: source.color,
          }))}
          selectedValue={editor.values.sourceRef}
          onSelect={selectSource}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
