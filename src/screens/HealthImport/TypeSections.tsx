import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard, SectionHeader, Text } from '../../components/ui';
import { useHealthStoreName } from '../../health/hooks';
import { useHealthSources } from '../../health/useHealthSources';
import { isLinkedTo, SourceRow } from '../../sources';
import { useTrackedMetrics } from '../../store/hooks';
import { spacing } from '../../theme';
import { LinkCard } from './LinkCard';

/** The linked metrics, then the health types that no metric tracks. */
export function TypeSections(): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  const sources = useHealthSources();
  const trackedMetrics = useTrackedMetrics();
  const links = sources.flatMap(source =>
    trackedMetrics
      .filter(({ metric }) => isLinkedTo(metric, source))
      .map(trackedMetric => ({ source, trackedMetric })),
  );
  const unlinkedSources = sources.filter(
    source => !links.some(link => link.source === source),
  );
  return (
    <>
      {links.length > 0 && (
        <SectionHeader title={t('health.sections.linked')} />
      )}
      {links.map(link => (
        <LinkCard key={link.trackedMetric.metric.id} {...link} />
      ))}
      {unlinkedSources.length > 0 && (
        <>
          <SectionHeader title={t('health.sections.available')} />
          <ListCard>
            {unlinkedSources.map(source => (
              <SourceRow key={source.sourceRef} source={source} hasIcon />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        {t('health.privacy', { store })}
        {links.length > 0 && ` ${t('health.unlinkHint')}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
