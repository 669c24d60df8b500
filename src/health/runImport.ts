import type { Metric } from '@rangeline/core';
import type { DeviceServices } from '../services/createDeviceServices';
import { saveHealthValues } from './healthEntries';
import {
  createNextCheckpoint,
  getReadStartDate,
  type HealthLink,
} from './healthLink';
import { listImportWindows, type ImportWindow } from './importWindows';
import type { LinkRegistry } from './linkRegistry';
import { summarizeSamples } from './summarizeSamples';

interface ImportRun {
  device: DeviceServices;
  links: LinkRegistry;
  link: HealthLink;
  signal: AbortSignal;
}

/** Throws once the run must write no more, so call it after every `await`. */
function requireLinkedMetric({ links, link, signal }: ImportRun): Metric {
  const metric = links.findLinkedMetric(link);
  if (!metric || signal.aborted) {
    throw new Error(`The import into metric ${link.id} was cancelled`);
  }
  return metric;
}

/** Returns the number of values that the store has in `windows`. */
async function importWindows(
  run: ImportRun,
  windows: ImportWindow[],
): Promise<number> {
  const { device, links, link } = run;
  const { health, clock } = device.platform;
  const { healthType } = link;
  let valueCount = 0;
  for (const [index, { days, query }] of windows.entries()) {
    const samples = await health.readSamples(healthType, query);
    const metric = requireLinkedMetric(run);
    const values = summarizeSamples(
      healthType,
      samples,
      days,
      clock.getCurrentTime(),
    );
    saveHealthValues(
      device,
      { metric, healthType, timeZone: query.timeZone },
      values,
    );
    valueCount += values.length;

    const progressFraction = (index + 1) / windows.length;
    // A link without data searches its whole history at every launch, and does so silently.
    const isRepeatedSearch = valueCount === 0 && link.lastImportedAt !== null;
    if (progressFraction < 1 && !isRepeatedSearch) {
      links.updateStatus(link.id, { state: 'importing', progressFraction });
    }
  }
  return valueCount;
}

async function importFromCheckpoint(run: ImportRun): Promise<void> {
  const { device, links, link } = run;
  const { health, clock, locale } = device.platform;
  const access = await health.checkAccess(link.healthType);
  const metric = requireLinkedMetric(run);
  if (access === 'denied') {
    links.updateStatus(link.id, { state: 'noAccess' });
    return;
  }

  const now = clock.getCurrentTime();
  const { timeZone } = locale.getSettings();
  const checkpoint = createNextCheckpoint(link.checkpoint, now, timeZone);
  const startDate = getReadStartDate(metric, link.checkpoint, checkpoint);
  const valueCount = await importWindows(
    run,
    listImportWindows(startDate, checkpoint.date, timeZone),
  );
  requireLinkedMetric(run);

  // Save the checkpoint after the entries, so that an interrupted import repeats.
  const importedLink = { ...link, lastImportedAt: now.toISOString() };
  if (valueCount > 0 || link.checkpoint) {
    // Where a denial looks like an empty store, the days must be read again after a grant.
    const isComplete = valueCount > 0 || access === 'granted';
    links.saveLink(
      isComplete ? { ...importedLink, checkpoint } : importedLink,
      'imported',
    );
  } else {
    links.saveLink(
      importedLink,
      access === 'granted' ? 'noData' : 'noAccessOrData',
    );
  }
}

/** Imports one link and records the outcome in its status. Never rejects. */
export async function runImport(run: ImportRun): Promise<void> {
  try {
    await importFromCheckpoint(run);
  } catch {
    if (!run.signal.aborted) {
      run.links.updateStatus(run.link.id, { state: 'failed' });
    }
  }
}
