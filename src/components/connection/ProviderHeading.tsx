import type { Provider } from '@rangeline/core';
import type { ComponentProps, ReactElement } from 'react';
import { CardHeading, resolveIconName } from '../ui';

interface ProviderHeadingProps extends Omit<
  ComponentProps<typeof CardHeading>,
  'icon' | 'color'
> {
  provider: Provider;
}

export function ProviderHeading({
  provider: { symbol, color },
  ...headingProps
}: ProviderHeadingProps): ReactElement {
  return (
    <CardHeading
      icon={resolveIconName(symbol)}
      color={color}
      {...headingProps}
    />
  );
}
