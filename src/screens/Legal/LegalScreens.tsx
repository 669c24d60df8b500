import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import {
  Card,
  IconTile,
  ListCard,
  Text,
  type IconName,
} from '../../components/ui';
import { spacing } from '../../theme';

interface LegalDocumentProps {
  name: 'terms' | 'privacy';
  icon: IconName;
}

function LegalDocument({ name, icon }: LegalDocumentProps): ReactElement {
  const { t } = useTranslation();
  const sections = t(`legal.${name}.sections`, { returnObjects: true });
  return (
    <ScrollScreen header={<ScreenHeader title={t(`legal.${name}.title`)} />}>
      <Card tint="accent">
        <IconTile icon={icon} color="accent" size={44} />
        <Text weight="medium">{t(`legal.${name}.summary`)}</Text>
      </Card>
      <ListCard>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            <Text color="textMuted" selectable>
              {body}
            </Text>
          </View>
        ))}
      </ListCard>
    </ScrollScreen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" icon="file-lines" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalDocument name="privacy" icon="shield-halved" />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.lg },
});
