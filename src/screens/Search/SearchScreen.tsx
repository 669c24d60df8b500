import { searchMetrics } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Screen, useContentStyle } from '../../components/layout';
import { Text } from '../../components/ui';
import { useTrackedMetrics } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';
import { NoResults } from './NoResults';
import { SearchHeader } from './SearchHeader';
import { SearchResult } from './SearchResult';

function filterByQuery(
  trackedMetrics: TrackedMetric[],
  query: string,
): TrackedMetric[] {
  const metrics = trackedMetrics.map(({ metric }) => metric);
  const matches = new Set(searchMetrics(metrics, query));
  return trackedMetrics.filter(({ metric }) => matches.has(metric));
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const trackedMetrics = useTrackedMetrics();
  const [text, setText] = useState('');
  const query = text.trim();
  const results = filterByQuery(trackedMetrics, query);

  const resultCount = (
    <Text
      variant="label"
      color="textMuted"
      aria-live="polite"
      style={styles.resultCount}
    >
      {query
        ? t('search.resultCount', { count: results.length })
        : t('search.allMetrics')}
    </Text>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<SearchHeader text={text} onChangeText={setText} />}>
        <FlatList
          data={results}
          keyExtractor={({ metric }) => metric.id}
          renderItem={({ item }) => <SearchResult trackedMetric={item} />}
          ListHeaderComponent={results.length > 0 ? resultCount : null}
          ListEmptyComponent={
            <NoResults
              query={query}
              hasMetrics={trackedMetrics.length > 0}
              onClear={() => setText('')}
            />
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.list]}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { gap: spacing.sm },
  resultCount: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
