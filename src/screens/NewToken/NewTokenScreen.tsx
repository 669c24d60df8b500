import type { CreatedToken } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { CreatedTokenView } from './CreatedTokenView';
import { TokenEditor } from './TokenEditor';

/** The plain token lives only in this state, and so ends with the screen. */
export function NewTokenScreen(): ReactElement {
  const [createdToken, setCreatedToken] = useState<CreatedToken | null>(null);
  return createdToken ? (
    <CreatedTokenView createdToken={createdToken} />
  ) : (
    <TokenEditor onCreate={setCreatedToken} />
  );
}
