import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccountState } from '../../../src/account/hooks';
import { Text } from '../../../src/components/ui';
import { useSyncStatus } from '../../../src/sync/hooks';
import { STORE_MODES, type StoreMode } from '../../fakes/createFakeBilling';
import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
} from '../controls';
import type { SectionProps } from '../DevDevice';

const MAIL_POLL_INTERVAL_MS = 1000;

async function fetchLastSignInCode(backendUrl: string): Promise<string> {
  try {
    const { data } = await axios.get<{ subject: string }[]>(
      `${backendUrl}/dev/mail`,
    );
    return data.at(0)?.subject.match(/\d{6}/)?.[0] ?? 'none yet';
  } catch {
    return 'no backend';
  }
}

function SignInCodeRow({ backendUrl }: { backendUrl: string }): ReactElement {
  const [codeText, setCodeText] = useState('…');
  useEffect(() => {
    const timer = setInterval(
      () => fetchLastSignInCode(backendUrl).then(setCodeText),
      MAIL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [backendUrl]);

  return (
    <PanelRow label="Last sign-in code">
      <Text weight="semiBold" selectable>
        {codeText}
      </Text>
    </PanelRow>
  );
}

export function AccountSection({ device }: SectionProps): ReactElement {
  const { services, fakes, backendUrl } = device;
  const { account } = useAccountState();
  const { isOnline } = useSyncStatus();
  const [storeMode, setStoreMode] = useState(fakes.billing.getMode);

  function changeStoreMode(mode: StoreMode): void {
    fakes.billing.setMode(mode);
    setStoreMode(mode);
  }

  async function expireSubscription(): Promise<void> {
    fakes.billing.expirePurchase();
    if (account) {
      await axios.put(`${backendUrl}/dev/subscription`, {
        email: account.email,
        active: false,
      });
      await services.subscription.refreshSubscription();
    }
  }

  return (
    <PanelSection title="Account">
      <SignInCodeRow backendUrl={backendUrl} />
      {fakes.network && (
        <PanelSwitch
          label="Offline"
          isOn={!isOnline}
          onChange={isOffline => fakes.network?.setOnline(!isOffline)}
        />
      )}
      <PanelChoice
        label="App store"
        options={STORE_MODES}
        value={storeMode}
        onChange={changeStoreMode}
      />
      <PanelButton
        label="Grant purchase"
        onPress={fakes.billing.grantPurchase}
      />
      <PanelButton label="Expire subscription" onPress={expireSubscription} />
    </PanelSection>
  );
}
