import type { ReactElement } from 'react';

import { type Entitlement, REFUSALS } from '@mcg/core';

import { ErrorBoundary } from '~/components/ErrorBoundary';
import { Screen } from '~/components/Screen';
import { EmptyState } from '~/components/states';
import { FEATURE_NAMES } from '~/data/account/featureNames';
import { useEntitled } from '~/data/account/useStudent';

function Gate({ feature, children }: { feature: Entitlement; children: ReactElement }) {
  const title = FEATURE_NAMES[feature];
  if (!useEntitled(feature)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock"
          title={REFUSALS.not_entitled.message}
          hint="Ask your institute if you would like it added."
        />
      </Screen>
    );
  }
  // Inside the navigator, a screen that fails keeps its Back button and the tabs.
  return (
    <ErrorBoundary frame={(message) => <Screen title={title}>{message}</Screen>}>
      {children}
    </ErrorBoundary>
  );
}

const gateFor = (feature: Entitlement) =>
  function FeatureGate({ children }: { children: ReactElement }) {
    return <Gate feature={feature}>{children}</Gate>;
  };

/** Screen layouts that keep a screen from mounting, and so from loading, without its feature. */
export const gates = {
  colleges: gateFor('colleges'),
  rankScope: gateFor('rankScope'),
  assessment: gateFor('assessment'),
};
