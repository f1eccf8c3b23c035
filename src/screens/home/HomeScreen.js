import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { SCREEN_PADDING, useTheme } from '../../theme';
import { AttentionList } from './components/AttentionList';
import { HomeHeader } from './components/HomeHeader';
import { MetricTiles } from './components/MetricTiles';
import { useHomeMetrics } from './hooks/useHomeMetrics';

export function HomeScreen() {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const { metrics, error, isRefreshing, refreshHome } = useHomeMetrics();
  useScrollToTop(scrollRef);

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshHome}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <Screen header={<HomeHeader />}>
      <ScrollView
        ref={scrollRef}
        testID="home-content"
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <MetricTiles metrics={metrics} error={error} onRetry={refreshHome} />
        <AttentionList />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
