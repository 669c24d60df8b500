import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../components/form';
import { showToast, useConfirmation } from '../../components/overlay';
import { useServices } from '../../services/ServicesContext';
import type { TrackedMetric } from '../../store/tracker';
import type { MetricFormOutput } from './metricForm';
import { saveMetric } from './saveMetric';
import type { MetricEditor } from './useMetricEditor';

interface EditorActions {
  submitForm(): void;
  confirmDelete(trackedMetric: TrackedMetric): Promise<void>;
}

export function useEditorActions(editor: MetricEditor): EditorActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tracker } = useServices();
  const requestConfirmation = useConfirmation();
  const writeAndExit = useEditorExit(editor.form.formState.isDirty);

  function isAboveDetail(): boolean {
    return navigation.getState()?.routes.at(-2)?.name === 'MetricDetail';
  }

  // After linking, the user watches the imported history fill the chart.
  function exitAfterSave(metricId: string): void {
    if (editor.isNewLink && !isAboveDetail()) {
      navigation.dispatch(
        StackActions.replace('MetricDetail', { metricId, period: '1Y' }),
      );
    } else {
      navigation.goBack();
    }
    if (editor.isNewLink) {
      editor.source?.startImport(metricId);
    }
  }

  function saveAndExit(output: MetricFormOutput): void {
    let metricId: string;
    writeAndExit(
      () => {
        metricId = saveMetric(tracker, editor, output);
      },
      () => exitAfterSave(metricId),
    );
  }

  return {
    submitForm: editor.form.handleSubmit(saveAndExit, ({ sourceRef }) => {
      // Unlike a text field, the source cannot take focus to scroll into view.
      if (sourceRef?.message) {
        showToast({ tone: 'danger', message: sourceRef.message });
      }
    }),

    async confirmDelete({ metric }) {
      const isConfirmed = await requestConfirmation({
        title: t('metricEditor.delete.title', { name: metric.name }),
        message: t('metricEditor.delete.message'),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) {
        writeAndExit(
          () => tracker.deleteMetric(metric.id),
          () => navigation.dispatch(StackActions.pop(isAboveDetail() ? 2 : 1)),
        );
      }
    },
  };
}
