import type { AssistantToken } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTokenDescription } from '../../assistant/useTokenDescription';
import { Card, CardHeading } from '../../components/ui';

export function TokenSummary({
  token,
}: {
  token: AssistantToken;
}): ReactElement {
  const { access, expiry } = useTokenDescription(token);
  return (
    <Card tint="purple">
      <CardHeading
        icon="key"
        color="purple"
        title={token.name}
        subtitle={`${access} · ${expiry}`}
      />
    </Card>
  );
}
