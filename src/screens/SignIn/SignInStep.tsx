import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { IconTile, Text, type IconName } from '../../components/ui';
import { spacing, useIsShortWindow } from '../../theme';

interface SignInStepProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that all steps of signing in share. */
export function SignInStep({
  icon,
  title,
  message,
  footer,
  children,
}: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.signIn')} />}
      footer={footer}
    >
      <View style={styles.introduction}>
        {!isShortWindow && <IconTile icon={icon} color="accent" size={56} />}
        <Text
          variant="heading"
          role="heading"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  title: { marginTop: spacing.sm, fontSize: 22, lineHeight: 30 },
  message: { width: '100%', maxWidth: 420 },
});
