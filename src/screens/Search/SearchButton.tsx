import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../components/ui';
import { useHomeNavigation } from '../../navigation/useHomeNavigation';
import { LIMITED_FONT_SCALE } from '../../theme';
import { useSearchBoxStyles } from './useSearchBoxStyles';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useHomeNavigation();
  const styles = useSearchBoxStyles();
  return (
    <Touchable
      aria-label={t('search.label')}
      onPress={() => openScreen('Search')}
      style={styles.box}
    >
      <Icon name="magnifying-glass" color="textMuted" />
      <Text
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t('search.label')}
      </Text>
    </Touchable>
  );
}
