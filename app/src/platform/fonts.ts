import { Ubuntu_400Regular } from '@expo-google-fonts/ubuntu/400Regular';
import { Ubuntu_500Medium } from '@expo-google-fonts/ubuntu/500Medium';
import { Ubuntu_700Bold } from '@expo-google-fonts/ubuntu/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

export const loadFonts = (): Promise<unknown> =>
  loadAsync({ Ubuntu_400Regular, Ubuntu_500Medium, Ubuntu_700Bold, ...Feather.font });
