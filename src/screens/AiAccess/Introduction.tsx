import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard, ListRow, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { ExampleChat } from './ExampleChat';

const STEPS = [
  { name: 'create', icon: 'key', color: 'purple' },
  { name: 'paste', icon: 'paste', color: 'blue' },
  { name: 'control', icon: 'shield-halved', color: 'teal' },
] as const;

export function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.texts}>
        <Text variant="heading" role="heading">
          {t('assistant.empty.title')}
        </Text>
        <Text color="textMuted">{t('assistant.empty.message')}</Text>
      </View>
      <ExampleChat />
      <ListCard>
        {STEPS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`assistant.steps.${name}.title`)}
            subtitle={t(`assistant.steps.${name}.hint`)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, padding: spacing.xs },
});
