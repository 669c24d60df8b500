import type { ReactElement } from 'react';
import { ListRow, Text } from '../components/ui';

interface ActionRowProps {
  title: string;
  subtitle: string;
  actionLabel: string;
  spokenLabel: string;
  onPress: () => void;
}

/** A row that names its action in place of a chevron. */
export function ActionRow({
  actionLabel,
  ...rowProps
}: ActionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      accessory={
        <Text variant="label" color="accent">
          {actionLabel}
        </Text>
      }
    />
  );
}
