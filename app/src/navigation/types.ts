import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Parameters come from addresses that anyone can type, so each is text until its screen checks it.

/** A search as its address spells it. Lists are separated by commas. */
export type SearchParams = Partial<
  Record<
    | 'rank'
    | 'year'
    | 'category'
    | 'pwd'
    | 'stray'
    | 'specialties'
    | 'degrees'
    | 'courses'
    | 'states'
    | 'managements'
    | 'quotas',
    string
  >
>;

export type TabParams = {
  Colleges: undefined;
  RankScope: SearchParams | undefined;
  Assessment: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  ForgotPassword: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  College: SearchParams & { id: string; course?: string; quota?: string };
  Estimate: (SearchParams & { show?: string; college?: string }) | undefined;
  Compare: (SearchParams & { seats?: string }) | undefined;
  SavedSearches: undefined;
  Choices: undefined;
  Part: { partId: string };
  Result: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type its hooks.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
