import type { AssistantToken } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RequestFailure } from '../../api/requestFailure';
import { ListBanners } from '../../components/request';
import { Text } from '../../components/ui';
import { spacing } from '../../theme';
import { Introduction } from './Introduction';
import { TokenCard } from './TokenCard';

interface TokenListProps {
  tokens: AssistantToken[];
  loadError: RequestFailure | null;
}

export function TokenList({ tokens, loadError }: TokenListProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = tokens.length === 0;
  return (
    <>
      {!isEmpty && (
        <Text color="textMuted" style={styles.intro}>
          {t('assistant.intro')}
        </Text>
      )}
      <ListBanners
        loadError={loadError}
        expiredMessage={t('assistant.subscriptionEnded')}
      />
      {isEmpty && <Introduction />}
      {tokens.map(token => (
        <TokenCard key={token.id} token={token} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.xs },
});
