import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../components/ui';
import { createStylesHook, radii, spacing } from '../../theme';
import { AccessButtons } from './AccessButtons';
import { AccountIdentity } from './AccountIdentity';
import { SyncBadges, SyncProgressBar } from './SyncIndicators';
import { useSyncDescription } from './useSyncDescription';

function SyncSummary(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, badges, progress } = useSyncDescription();
  if (state === 'off') {
    return null;
  }
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Icon name="cloud-arrow-up" size={13} color="textMuted" />
        <Text variant="label" style={styles.title}>
          {t('sync.title')}
        </Text>
        <SyncBadges badges={badges} />
      </View>
      <SyncProgressBar progress={progress} />
    </View>
  );
}

/** The card at the top of Settings. */
export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card tint="accent">
      <Touchable
        onPress={() => navigation.navigate('Account')}
        style={useStyles().link}
      >
        <AccountIdentity
          accessory={<Icon name="chevron-right" size={12} color="neutral" />}
        />
        <SyncSummary />
      </Touchable>
      <AccessButtons />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  link: { gap: spacing.md },
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.inset,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1 },
}));
