import { useState, type ReactElement } from 'react';
import {
  HEALTH_TYPES,
  type HealthType,
} from '../../../src/platform/health/HealthStore';
import type { FakeHealthSettings } from '../../fakes/createFakeHealthStore';
import {
  PanelButton,
  PanelChoice,
  PanelSection,
  PanelSwitch,
} from '../controls';
import type { SectionProps } from '../DevDevice';

const ADDED_SAMPLES: Record<HealthType, { minutes: number; value: number }> = {
  steps: { minutes: 10, value: 1000 },
  weight: { minutes: 0, value: 73.5 },
  restingHeartRate: { minutes: 0, value: 72 },
  sleep: { minutes: 30, value: 0.5 },
  activeCalories: { minutes: 10, value: 100 },
  workouts: { minutes: 30, value: 250 },
};

/** Every change is followed by an import, as on a return from the health app. */
export function HealthSection({ device }: SectionProps): ReactElement {
  const { health } = device.fakes;
  const { healthImport, platform } = device.services;
  const [settings, setSettings] = useState(health.getSettings);
  const [sampleType, setSampleType] = useState<HealthType>('steps');

  function changeSettings(changes: Partial<FakeHealthSettings>): void {
    health.updateSettings(changes);
    setSettings(health.getSettings());
    healthImport.importAll();
  }

  function addSample(): Promise<void> {
    const { minutes, value } = ADDED_SAMPLES[sampleType];
    const endMs = platform.clock.getCurrentTime().getTime();
    health.addSample(sampleType, {
      startMs: endMs - minutes * 60_000,
      endMs,
      value,
    });
    return healthImport.importAll();
  }

  return (
    <PanelSection title="Health">
      <PanelChoice
        label="Store"
        options={['healthConnect', 'appleHealth']}
        value={settings.kind}
        onChange={kind => changeSettings({ kind })}
      />
      <PanelChoice
        label="Availability"
        options={['available', 'updateRequired', 'unavailable']}
        value={settings.availability}
        onChange={availability => changeSettings({ availability })}
      />
      <PanelSwitch
        label="Deny health access"
        isOn={settings.deniedTypes.length > 0}
        onChange={isOn =>
          changeSettings({ deniedTypes: isOn ? HEALTH_TYPES : [] })
        }
      />
      <PanelSwitch
        label="Fail health reads"
        isOn={settings.failingTypes.length > 0}
        onChange={isOn =>
          changeSettings({ failingTypes: isOn ? HEALTH_TYPES : [] })
        }
      />
      <PanelChoice
        label="Sample type"
        options={HEALTH_TYPES}
        value={sampleType}
        onChange={setSampleType}
      />
      <PanelButton label="Add health sample" onPress={addSample} />
    </PanelSection>
  );
}
