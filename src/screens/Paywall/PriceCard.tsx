import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card, Text } from '../../components/ui';
import { createStylesHook, useTheme } from '../../theme';
import type { ProductState } from './useProduct';

interface PriceProps {
  product: ProductState;
}

function Price({ product }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (product === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('paywall.loadingPrice')}
        color={colors.textMuted}
      />
    );
  }
  if (product === 'unavailable') {
    return (
      <Text variant="label" color="textMuted">
        {t('paywall.priceUnavailable')}
      </Text>
    );
  }
  return (
    <Text variant="heading">
      {product.displayPrice}{' '}
      <Text variant="label" color="textMuted">
        {t('paywall.perMonth')}
      </Text>
    </Text>
  );
}

export function PriceCard({ product }: PriceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tint="accent" style={useStyles().card}>
      <View>
        <Text weight="medium">{t('paywall.monthly')}</Text>
        <Text variant="caption" color="textMuted">
          {t('paywall.cancelAnyTime')}
        </Text>
      </View>
      <Price product={product} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderColor: colors.accent,
  },
}));
