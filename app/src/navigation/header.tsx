import { IconButton } from '~/components/Button';

/** How every navigator draws its headers. Each `Screen` brings its own title and right corner. */
export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
} as const;

/** Back is the app's own button, which ignores the second half of a double tap. */
export const stackOptions = ({ navigation }: { navigation: { goBack: () => void } }) => ({
  ...HEADER_OPTIONS,
  headerBackVisible: false,
  headerBackButtonDisplayMode: 'minimal' as const,
  headerLeft: ({ canGoBack }: { canGoBack?: boolean }) =>
    canGoBack && <IconButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />,
});
