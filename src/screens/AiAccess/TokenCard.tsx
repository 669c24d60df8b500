import type { AssistantToken } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TokenState } from '../../assistant/describeToken';
import { useTokenDescription } from '../../assistant/useTokenDescription';
import {
  Badge,
  Card,
  CardHeading,
  Divider,
  Icon,
  Text,
  type IconName,
  type Tone,
} from '../../components/ui';
import { spacing, useFontScale } from '../../theme';
import { RevokeButton } from './RevokeButton';

const MIN_DETAILS_WIDTH = 120;

const STATE_TONES: Record<TokenState, Tone> = {
  active: 'success',
  paused: 'warning',
  expired: 'textMuted',
};

function DetailLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={12} color="neutral" />
      </View>
      <Text
        variant="label"
        weight="regular"
        color="textMuted"
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

export function TokenCard({ token }: { token: AssistantToken }): ReactElement {
  const { t } = useTranslation();
  const { state, lastUse, access, expiry } = useTokenDescription(token);
  const flexBasis = MIN_DETAILS_WIDTH * useFontScale();
  return (
    <Card>
      <CardHeading
        icon="wand-magic-sparkles"
        color={state === 'expired' ? 'slate' : 'purple'}
        title={token.name}
        subtitle={lastUse}
        accessory={
          <Badge
            label={t(`assistant.states.${state}`)}
            tone={STATE_TONES[state]}
          />
        }
      />
      <Divider />
      <View style={styles.footer}>
        <View style={[styles.details, { flexBasis }]}>
          <DetailLine icon="shield-halved" text={access} />
          <DetailLine icon="hourglass-half" text={expiry} />
        </View>
        <RevokeButton token={token} isExpired={state === 'expired'} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: { flexGrow: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { width: 14, alignItems: 'center' },
  text: { flexShrink: 1 },
});
