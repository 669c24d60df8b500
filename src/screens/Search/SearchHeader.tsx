import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from '../../components/form';
import { Icon, IconButton } from '../../components/ui';
import { LIMITED_FONT_SCALE, sizes, spacing } from '../../theme';
import { useSearchBoxStyles } from './useSearchBoxStyles';

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchHeader({
  text,
  onChangeText,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { box } = useSearchBoxStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={[box, styles.field]}>
        <Icon name="magnifying-glass" color="textMuted" />
        <TextInput
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.label')}
          value={text}
          onChangeText={onChangeText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        />
        {text !== '' && (
          <IconButton
            variant="plain"
            icon="xmark"
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
