import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';

import { releaseFocus } from '~/platform/overlays';

import { OverlayHostContext } from './OverlayHost';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The layer under a sheet or a dialog. It is drawn by `OverlayHost`, so of the contexts that lie
 * within a screen, its children see only the screen's navigation and route.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const host = use(OverlayHostContext);
  if (!host) throw new Error('A sheet or a dialog needs an OverlayHost above it');
  const id = useId();
  const shown = useIsFocused();
  const content = (
    <NavigationContext value={use(NavigationContext)}>
      <NavigationRouteContext value={use(NavigationRouteContext)}>
        {children}
      </NavigationRouteContext>
    </NavigationContext>
  );

  useLayoutEffect(releaseFocus, []);
  useLayoutEffect(() => () => host.remove(id), [host, id]);
  // Before the frame is painted, so that the overlay never lags behind its screen.
  useLayoutEffect(() => host.put({ id, label, shown, onClose, content }));
  return null;
}
