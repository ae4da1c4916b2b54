import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type Ref, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { IconButton } from './Button';
import { useHeaderSlot } from './HeaderSlot';
import { Notice } from './Notice';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** False for a screen that scrolls a list of its own. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Gives the screen pull-to-refresh and, for those who cannot pull, a Refresh button. A rejection is shown. */
  onRefresh?: () => Promise<unknown>;
  headerRight?: ReactNode;
  /** Stands large in the middle of the header, under a small title. */
  headline?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
}

function HeaderTitle({ title, headline }: Pick<ScreenProps, 'title' | 'headline'>) {
  return (
    <View role="banner" style={styles.title}>
      <Text
        role="heading"
        aria-level={1}
        size={headline ? 'tiny' : 'title'}
        weight="bold"
        centered
        // The navigator's header has a fixed height.
        maxScale={1.2}
      >
        {title}
      </Text>
      {headline}
    </View>
  );
}

/** The frame of a screen. It fills the navigator's header, and keeps clear of the keyboard. */
export function Screen(props: ScreenProps) {
  const { title, children, scroll = true, onRefresh, headerRight, headline, footer } = props;
  const { scrollRef } = props;
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);
  const isTab = useNavigation().getState()?.type === 'tab';

  function refresh() {
    setRefreshing(true);
    setFailure(null);
    onRefresh?.()
      .catch(setFailure)
      .finally(() => setRefreshing(false));
  }

  const refreshButton = onRefresh && (
    <IconButton label="Refresh" icon="refresh-cw" onPress={refresh} />
  );
  useHeaderSlot('title', <HeaderTitle title={title} headline={headline} />);
  useHeaderSlot('corner', headerRight ?? refreshButton);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.fill}
    >
      <View role="main" style={[styles.page, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        {failure && (
          <View style={styles.pinned}>
            <Notice
              tone="accent"
              text={`Could not refresh: ${failure.message}`}
              onRetry={refresh}
            />
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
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
        {footer && <View style={styles.pinned}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: '100%', maxWidth: metrics.maxWidth, alignSelf: 'center' },
  title: { alignItems: 'center' },
  content: { flexGrow: 1, paddingHorizontal: metrics.margin, paddingBottom: 16, gap: 12 },
  list: { flex: 1, paddingHorizontal: metrics.margin, gap: metrics.gap },
  pinned: { paddingHorizontal: metrics.margin, paddingVertical: metrics.gap, gap: metrics.gap },
});
