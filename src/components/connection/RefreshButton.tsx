import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../ui';
import { useConnectionRequest } from './useConnectionRequest';

export function RefreshButton({ label }: { label: string }): ReactElement {
  const { connections } = useServices();
  const { isPending, runRequest } = useConnectionRequest();
  return (
    <Button
      label={label}
      isLoading={isPending}
      onPress={() => runRequest(connections.refreshProviders)}
    />
  );
}
