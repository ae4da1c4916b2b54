import type { LinkingOptions } from '@react-navigation/native';

import { screenPathPrefix } from '~/platform/addresses';

import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['medicalcollegeguide://'],
  config: {
    path: screenPathPrefix,
    // Home lies under any screen that a link opens, so there is always a way back.
    initialRouteName: 'Home',
    screens: {
      SignIn: 'sign-in',
      ForgotPassword: 'forgot-password',
      Home: {
        screens: {
          Colleges: 'colleges',
          RankScope: 'rank-scope',
          Assessment: 'assessment',
          Profile: 'profile',
        },
      },
      College: 'colleges/:id',
      Estimate: 'rank-scope/results',
      Compare: 'rank-scope/compare',
      SavedSearches: 'rank-scope/saved',
      Choices: 'choices',
      Part: 'assessment/:partId',
      Result: 'result',
    },
  },
};
