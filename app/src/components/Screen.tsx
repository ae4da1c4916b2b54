import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { IconButton } from './Button';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** False for a screen that scrolls a list of its own. */
  scroll?: boolean;
  /** Gives the screen pull-to-refresh and, for those who cannot pull, a Refresh button. */
  onRefresh?: () => Promise<unknown>;
  headerRight?: ReactNode;
  /** Stands large in the middle of the header, under a small title. */
  headline?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, children, scroll = true, onRefresh, headerRight, headline, footer } = props;
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [refreshing, setRefreshing] = useState(false);
  const isTab = navigation.getState()?.type === 'tab';
  const { key } = useRoute();
  // `canGoBack` is out of date in the first render after sign-in follows a link.
  const hasBack = useNavigationState(({ routes }) => !isTab && routes[0]?.key !== key);

  function refresh() {
    setRefreshing(true);
    const done = () => setRefreshing(false);
    onRefresh?.().then(done, done);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        role="main"
        style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
      >
        <View style={styles.header}>
          <View style={headline ? styles.leftHalf : styles.corner}>
            {hasBack && (
              <IconButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />
            )}
          </View>
          <View style={headline ? undefined : styles.fill}>
            <Text
              role="heading"
              aria-level={1}
              size={headline ? 'tiny' : 'title'}
              weight="bold"
              centered
              maxScale={1.3}
            >
              {title}
            </Text>
            {headline}
          </View>
          <View style={headline ? styles.rightHalf : styles.corner}>
            {headerRight ??
              (onRefresh && <IconButton label="Refresh" icon="refresh-cw" onPress={refresh} />)}
          </View>
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={refresh}
                  colors={[colors.primary]}
                  tintColor={colors.primary}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.list}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: '100%', maxWidth: metrics.maxWidth, alignSelf: 'center' },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  corner: { minWidth: metrics.target },
  leftHalf: { flex: 1, alignItems: 'flex-start' },
  rightHalf: { flex: 1, alignItems: 'flex-end' },
  content: { flexGrow: 1, paddingHorizontal: metrics.margin, paddingBottom: 16, gap: 12 },
  list: { flex: 1, paddingHorizontal: metrics.margin, gap: metrics.gap },
  footer: { paddingHorizontal: metrics.margin, paddingVertical: metrics.gap, gap: metrics.gap },
});
