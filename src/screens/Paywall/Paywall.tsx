import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../../components/layout';
import { Banner, IconButton, ListCard, ListRow } from '../../components/ui';
import { spacing } from '../../theme';
import { PaywallActions } from './PaywallActions';
import { PaywallHero } from './PaywallHero';
import { PriceCard } from './PriceCard';
import { useProduct } from './useProduct';
import type { PurchaseActions } from './usePurchaseActions';

const BENEFITS = [
  { name: 'connections', icon: 'link', color: 'teal' },
  { name: 'sync', icon: 'cloud', color: 'blue' },
  { name: 'assistants', icon: 'wand-magic-sparkles', color: 'purple' },
] as const;

export function Paywall({ notice, ...actions }: PurchaseActions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, loadProduct } = useProduct();

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="xmark"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
    </View>
  );

  // The buttons scroll with the price, so that a small screen never shows them without it.
  return (
    <ScrollScreen header={header}>
      <View style={styles.content}>
        <PaywallHero />
        <ListCard>
          {BENEFITS.map(({ name, icon, color }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor={color}
              title={t(`paywall.benefits.${name}.title`)}
              subtitle={t(`paywall.benefits.${name}.subtitle`)}
            />
          ))}
        </ListCard>
        {!actions.needsRestore && <PriceCard product={product} />}
        {notice && <Banner {...notice} />}
        {product === 'unavailable' && !notice && (
          <Banner
            tone="danger"
            message={t('paywall.notice.storeUnavailable')}
          />
        )}
        <PaywallActions
          {...actions}
          product={product}
          loadProduct={loadProduct}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 460,
  },
});
