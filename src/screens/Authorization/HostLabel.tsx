import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { createStylesHook, radii, spacing } from '../../theme';
import { parsePageOrigin } from './parsePageOrigin';

/** Shows whose page the user is about to type a password into. */
export function HostLabel({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { host, isSecure } = parsePageOrigin(url);
  return (
    <View style={styles.capsule}>
      <Icon
        name={isSecure ? 'lock' : 'lock-open'}
        size={11}
        color={isSecure ? 'success' : 'warning'}
      />
      <Text
        variant="label"
        color="textMuted"
        aria-label={t(
          isSecure ? 'authorization.secureHost' : 'authorization.insecureHost',
          { host },
        )}
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.host}
      >
        {host}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  host: { flexShrink: 1 },
}));
