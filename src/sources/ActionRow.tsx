import type { ComponentProps, ReactElement } from 'react';
import { ListRow, Text } from '../components/ui';

export type RowIconProps = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'iconColor'
>;

interface ActionRowProps extends RowIconProps {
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
