import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { Button, IconButton } from '../../components/ui';
import { DashboardCard } from './DashboardCard';
import { DefinitionCard } from './DefinitionCard';
import { SourceCard } from './SourceCard';
import { TargetCard } from './TargetCard';
import { useEditorActions } from './useEditorActions';
import { useMetricEditor, type MetricEditorOptions } from './useMetricEditor';

export function MetricEditorForm(options: MetricEditorOptions): ReactElement {
  const { trackedMetric, initialSource } = options;
  const { t } = useTranslation();
  const editor = useMetricEditor(options);
  const { submitForm, confirmDelete } = useEditorActions(editor);

  const header = (
    <ScreenHeader
      title={t(
        trackedMetric ? 'metricEditor.editTitle' : 'metricEditor.newTitle',
      )}
      action={
        trackedMetric && (
          <IconButton
            icon="trash-can"
            label={t('metricEditor.delete.action')}
            onPress={() => confirmDelete(trackedMetric)}
          />
        )
      }
    />
  );
  // The source leads when the user came to track it, since it decides the unit.
  const sourceCard = <SourceCard editor={editor} />;
  return (
    <ScrollScreen
      header={header}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      {initialSource && sourceCard}
      <DefinitionCard editor={editor} />
      <TargetCard editor={editor} />
      {!initialSource && sourceCard}
      <DashboardCard editor={editor} />
    </ScrollScreen>
  );
}
