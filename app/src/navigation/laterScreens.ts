// These screens' modules run when a student first opens them, so that a launch does not wait.
/* eslint-disable @typescript-eslint/no-require-imports */
import type * as part from '~/screens/assessment/PartScreen';
import type * as choices from '~/screens/choices/ChoicesScreen';
import type * as college from '~/screens/colleges/CollegeScreen';
import type * as compare from '~/screens/rankScope/CompareScreen';
import type * as result from '~/screens/result/ResultScreen';

export const getCollegeScreen = () =>
  (require('~/screens/colleges/CollegeScreen') as typeof college).CollegeScreen;
export const getCompareScreen = () =>
  (require('~/screens/rankScope/CompareScreen') as typeof compare).CompareScreen;
export const getChoicesScreen = () =>
  (require('~/screens/choices/ChoicesScreen') as typeof choices).ChoicesScreen;
export const getPartScreen = () =>
  (require('~/screens/assessment/PartScreen') as typeof part).PartScreen;
export const getResultScreen = () =>
  (require('~/screens/result/ResultScreen') as typeof result).ResultScreen;
