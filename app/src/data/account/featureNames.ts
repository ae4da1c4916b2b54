import type { Entitlement } from '@mcg/core';

export const FEATURE_NAMES: Record<Entitlement, string> = {
  colleges: 'Colleges',
  rankScope: 'Rank Scope',
  assessment: 'Assessment',
};
