import { IconButton } from '~/components/Button';
import { HeaderSlot } from '~/components/HeaderSlot';

/** How every navigator draws its headers. Each `Screen` brings its own title and right corner. */
export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerTitle: () => <HeaderSlot name="title" />,
  headerRight: () => <HeaderSlot name="corner" />,
} as const;

/** Back is the app's own button, which ignores the second half of a double tap. */
export const stackOptions = ({ navigation }: { navigation: { goBack: () => void } }) => ({
  ...HEADER_OPTIONS,
  // iOS would draw a bubble around an empty corner too.
  headerRightBackgroundVisible: false,
  headerLeftBackgroundVisible: false,
  headerBackVisible: false,
  headerBackButtonDisplayMode: 'minimal' as const,
  headerLeft: ({ canGoBack }: { canGoBack?: boolean }) =>
    canGoBack && <IconButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />,
});
