import { dashboardSchema, type Dashboard } from '@rangeline/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useEditorExit, useZodForm } from '../../components/form';
import { useHomeNavigation } from '../../navigation/useHomeNavigation';
import { useServices } from '../../services/ServicesContext';
import { useDashboards } from '../../store/hooks';
import { PALETTE_COLORS, useIsTablet } from '../../theme';

const formSchema = dashboardSchema
  .pick({ name: true, color: true, symbol: true })
  .extend({ position: z.int().min(1) });

type FormValues = z.infer<typeof formSchema>;

export interface DashboardFieldProps {
  control: Control<FormValues, unknown, FormValues>;
}

interface DashboardFormState extends DashboardFieldProps {
  /** The number of dashboards once this one is saved. */
  positionCount: number;
  saveDashboard: () => void;
  deleteDashboard: (dashboardId: string) => void;
}

function getDefaultValues(
  dashboard: Dashboard | undefined,
  dashboards: Dashboard[],
): FormValues {
  if (dashboard) {
    const { name, color, symbol } = dashboard;
    return { name, color, symbol, position: dashboards.indexOf(dashboard) + 1 };
  }
  const usedColors = dashboards.map(({ color }) => color);
  const unusedColor = PALETTE_COLORS.find(color => !usedColors.includes(color));
  return {
    name: '',
    color: unusedColor ?? PALETTE_COLORS[0],
    symbol: 'chart-line',
    position: dashboards.length + 1,
  };
}

/** Edits `dashboard`, or a new dashboard when it is undefined. */
export function useDashboardForm(
  dashboard: Dashboard | undefined,
): DashboardFormState {
  const { tracker } = useServices();
  const navigation = useNavigation();
  const { openDashboard } = useHomeNavigation();
  const isTablet = useIsTablet();
  const dashboards = useDashboards();
  const form = useZodForm(formSchema, getDefaultValues(dashboard, dashboards));
  const writeAndExit = useEditorExit(form.formState.isDirty);
  // Set on creation too, so that a retry after a failed reorder creates no duplicate.
  const storedId = useRef(dashboard?.id);

  function writeDashboard({ position, ...input }: FormValues): void {
    if (storedId.current) {
      tracker.updateDashboard(storedId.current, input);
    } else {
      storedId.current = tracker.createDashboard(input).id;
    }
    tracker.reorderDashboard(storedId.current, position - 1);
  }

  function showSavedDashboard(): void {
    if (isTablet && storedId.current) {
      openDashboard(storedId.current);
    } else {
      navigation.goBack();
    }
  }

  return {
    control: form.control,
    positionCount: dashboards.length + (storedId.current ? 0 : 1),
    saveDashboard: form.handleSubmit(values =>
      writeAndExit(() => writeDashboard(values), showSavedDashboard),
    ),
    deleteDashboard: dashboardId =>
      writeAndExit(
        () => tracker.deleteDashboard(dashboardId),
        () => navigation.dispatch(StackActions.popToTop()),
      ),
  };
}
