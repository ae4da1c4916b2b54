import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { Box } from './Box';
import { IconButton } from './Button';
import { Row } from './Row';
import { Scrim } from './Scrim';
import { Heading } from './Text';

const TALLEST_SHARE = 0.9;
const HANDLE_HEIGHT = 16;
const OPENING = { duration: 180 };
const REMOUNT_AFTER_MS = 1000;

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the title, such as a search box. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Opens at full height whatever it holds, so that the keyboard cannot cover its header. */
  tall?: boolean;
  /** How far down its content to scroll once it has opened. */
  scrollTo?: number;
  children: ReactNode;
}

const Handle = () => (
  <View style={styles.handle}>
    <Box ground="outline" style={styles.grip} />
  </View>
);

/**
 * A sheet that mounts while the phone is busy can miss all its animated reactions, and then stays
 * off screen (react-native-bottom-sheet#2721). One that has not begun to move is mounted again.
 */
function useMountUntilAlive() {
  const [key, setKey] = useState(0);
  const [alive, setAlive] = useState(false);
  useEffect(() => {
    if (alive) return;
    // The wait grows, so that a sheet which is merely slow gets its time.
    const timer = setTimeout(() => setKey(key + 1), REMOUNT_AFTER_MS * 2 ** key);
    return () => clearTimeout(timer);
  }, [alive, key]);
  return { key, onAlive: () => setAlive(true) };
}

/** What a `Sheet` draws in its overlay. */
export function SlidingSheet(props: SheetProps) {
  const { title, onClose, header, footer, tall = false, scrollTo = 0, children } = props;
  const { grounds } = useAppearance();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const tallest = (windowHeight - insets.top) * TALLEST_SHARE;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const needed = HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight;
  const height = tall ? tallest : Math.min(needed, tallest);
  const bodyTop = windowHeight - height + HANDLE_HEIGHT;
  const content = useRef<BottomSheetScrollViewMethods>(null);
  const [opened, setOpened] = useState(false);
  const mount = useMountUntilAlive();

  // The library holds the content at its top until the sheet stands still.
  useEffect(() => {
    if (opened && scrollTo > 0) content.current?.scrollTo({ y: scrollTo });
  }, [opened, scrollTo]);

  return (
    <GestureHandlerRootView>
      <Scrim onPress={onClose} />
      <BottomSheet
        key={mount.key}
        onAnimate={mount.onAlive}
        snapPoints={[height]}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        animationConfigs={OPENING}
        onChange={(index) => {
          mount.onAlive();
          setOpened(index === 0);
        }}
        onClose={onClose}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={null}
        style={[styles.sheet, grounds.background]}
      >
        {/* No phone resizes the sheet for the keyboard, which may cover only the footer's inset. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={bodyTop - insets.bottom}
          style={styles.body}
        >
          <View
            style={styles.header}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <Row gap={0}>
              <Heading maxScale={1.4} flex="fill">
                {title}
              </Heading>
              <IconButton label="Close" icon="x" onPress={onClose} />
            </Row>
            {header}
          </View>
          <BottomSheetScrollView ref={content} tabIndex={0} keyboardShouldPersistTaps="handled">
            <View
              style={styles.content}
              onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + metrics.gap }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardAvoidingView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const column = {
  width: '100%',
  maxWidth: metrics.maxWidth,
  alignSelf: 'center',
  paddingHorizontal: metrics.margin,
  gap: metrics.gap,
} as const;

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: metrics.containerRadius,
    borderTopRightRadius: metrics.containerRadius,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  grip: { width: 36, height: 4, borderRadius: 2 },
  body: { flex: 1 },
  header: { ...column, paddingBottom: metrics.gap },
  content: column,
  footer: { ...column, paddingTop: metrics.gap },
});
