import type { Metric } from '@rangeline/core';
import type { Services } from '../services/createServices';
import { useServices } from '../services/ServicesContext';
import type { SourceNotice } from '../sources/Source';
import { useFormatter } from '../store/hooks';
import { describeLink, type LinkNotice, type LinkRepair } from './describeLink';
import { findHealthType } from './healthLink';
import { useHealthImportState } from './hooks';
import { useHealthAction } from './useHealthAction';

async function repairLink(
  { healthImport, platform: { health } }: Services,
  metric: Metric,
  repair: LinkRepair,
): Promise<void> {
  switch (repair) {
    case 'importHere':
      return healthImport.linkMetric(metric.id);
    case 'retry':
      return healthImport.retryImport(metric.id);
    case 'openSettings':
      return health.openSettings();
    case 'update':
      return health.openUpdatePage?.();
    case 'allowAccess': {
      await healthImport.retryImport(metric.id);
      const healthType = findHealthType(metric);
      // After two denials, Android no longer shows the prompt.
      if (healthType && (await health.checkAccess(healthType)) === 'denied') {
        await health.openSettings();
      }
    }
  }
}

export function useHealthNotice(
  metric: Metric,
): (SourceNotice & LinkNotice) | null {
  const services = useServices();
  const formatter = useFormatter();
  const runAction = useHealthAction();
  const { kind } = services.platform.health;
  const notice = useHealthImportState(state =>
    describeLink(metric, state, kind, formatter),
  );
  if (!notice?.repair) {
    return notice;
  }

  const { t } = formatter;
  const { repair } = notice;
  return {
    ...notice,
    action: {
      label: t(`health.actions.${repair}`, {
        store: t(`health.stores.${kind}`),
      }),
      onPress: () => runAction(() => repairLink(services, metric, repair)),
    },
  };
}
