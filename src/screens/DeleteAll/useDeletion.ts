import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { deleteAllData, type DeletionScope } from '../../backup/deleteAllData';
import { useServices } from '../../services/ServicesContext';

type DeletionFailure =
  'offline' | 'signedOut' | 'unconfirmed' | 'storageFailed';

interface Deletion {
  /** Stays true after a success, until the app has restarted. */
  isDeleting: boolean;
  failure: DeletionFailure | null;
  runDeletion(scope: DeletionScope): Promise<void>;
}

function classifyDeletionFailure(error: unknown): DeletionFailure {
  if (!(error instanceof ApiError)) {
    return 'storageFailed';
  }
  if (error.status === 401) {
    return 'signedOut';
  }
  return error.code === 'offline' ? 'offline' : 'unconfirmed';
}

export function useDeletion(): Deletion {
  const services = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<DeletionFailure | null>(null);

  usePreventRemove(isDeleting, () => {
    // The request cannot be cancelled, and only this screen would show its failure.
  });

  return {
    isDeleting,
    failure,
    async runDeletion(scope) {
      setIsDeleting(true);
      setFailure(null);
      try {
        await deleteAllData(services, scope);
      } catch (error) {
        setFailure(classifyDeletionFailure(error));
        setIsDeleting(false);
      }
    },
  };
}
