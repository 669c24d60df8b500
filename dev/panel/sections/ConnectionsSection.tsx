import axios from 'axios';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import {
  PROVIDER_MODES,
  type ProviderControlState,
  type ProviderMode,
} from '../../providers/controlContract';
import { PanelButton, PanelChoice, PanelSection } from '../controls';
import type { SectionProps } from '../DevDevice';

/** Each control changes the fake service; the app sees the effect with "Sync now". */
export function ConnectionsSection({ device }: SectionProps): ReactElement {
  const providersUrl = `${device.backendUrl}/dev/providers`;
  const [providers, setProviders] = useState<ProviderControlState[]>([]);
  const [selectedName, setSelectedName] = useState<string>();
  const provider =
    providers.find(({ name }) => name === selectedName) ?? providers.at(0);

  const loadProviders = useCallback(async () => {
    setProviders((await axios.get(providersUrl)).data);
  }, [providersUrl]);

  useEffect(() => {
    loadProviders().catch(() => setProviders([]));
  }, [loadProviders]);

  if (!provider) {
    return (
      <PanelSection title="Connected services">
        <PanelButton label="Load from the backend" onPress={loadProviders} />
      </PanelSection>
    );
  }

  const providerUrl = `${providersUrl}/${provider.id}`;

  function setMode(mode: ProviderMode): void {
    axios
      .put(`${providerUrl}/mode`, { mode })
      .then(loadProviders)
      .catch(() => setProviders([]));
  }

  return (
    <PanelSection title="Connected services">
      <PanelChoice
        label="Service"
        options={providers.map(({ name }) => name)}
        value={provider.name}
        onChange={setSelectedName}
      />
      <PanelChoice
        label="Behavior, from the next Sync now"
        options={PROVIDER_MODES}
        value={provider.mode}
        onChange={setMode}
      />
      <PanelButton
        label="Add a sample"
        onPress={() => axios.post(`${providerUrl}/samples`, {})}
      />
      <PanelButton
        isDestructive
        label="Revoke access"
        onPress={() => axios.post(`${providerUrl}/revoke`, {})}
      />
    </PanelSection>
  );
}
