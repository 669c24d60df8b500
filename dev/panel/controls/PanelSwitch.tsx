import type { ComponentProps, ReactElement } from 'react';
import { Switch } from '../../../src/components/ui';
import { PanelRow } from './PanelRow';

export function PanelSwitch(
  props: ComponentProps<typeof Switch>,
): ReactElement {
  return (
    <PanelRow label={props.label}>
      <Switch {...props} />
    </PanelRow>
  );
}
