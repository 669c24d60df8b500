import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Banner } from '../ui';

/** Stands above the footer button that failed, where it needs no scrolling. */
export function FooterError({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Banner tone="danger" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
});
