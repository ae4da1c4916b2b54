import {
  type ReactNode,
  createContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { OUT_OF_SIGHT, coveredProps, moveFocusInto, onBack } from '~/platform/overlays';

interface Layer {
  id: string;
  label: string;
  /** False while another screen is in front of the one that opened it. */
  shown: boolean;
  onClose: () => void;
  content: ReactNode;
}

interface Host {
  /** Adds the layer on top, or redraws it in its place. */
  put: (layer: Layer) => void;
  remove: (id: string) => void;
}

export const OverlayHostContext = createContext<Host | null>(null);

function LayerView({ label, shown, onClose, content, inFront }: Layer & { inFront: boolean }) {
  const view = useRef<View>(null);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!inFront) return;
    if (view.current) moveFocusInto(view.current);
    return onBack(() => close());
  }, [inFront]);

  return (
    <View
      ref={view}
      role="dialog"
      aria-modal={inFront}
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      {...coveredProps(!inFront)}
      style={[StyleSheet.absoluteFill, styles.layer, !shown && OUT_OF_SIGHT]}
    >
      {content}
    </View>
  );
}

/**
 * Draws the open sheets and dialogs over the navigator, the latest on top. They are plain views,
 * since swapping one native `Modal` for another can freeze iOS (react-native#50152).
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const host = useMemo<Host>(
    () => ({
      put: (layer) => setLayers((open) => new Map(open).set(layer.id, layer)),
      remove: (id) => setLayers((open) => new Map([...open].filter(([other]) => other !== id))),
    }),
    []
  );
  const stack = [...layers.values()];
  const front = stack.filter(({ shown }) => shown).at(-1);

  return (
    <OverlayHostContext value={host}>
      <View collapsable={false} {...coveredProps(front !== undefined)} style={styles.screens}>
        {children}
      </View>
      {stack.map((layer) => (
        <LayerView key={layer.id} {...layer} inFront={layer === front} />
      ))}
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // It takes the focus only so that Tab and screen readers start inside it.
  layer: { outlineStyle: 'solid', outlineWidth: 0 },
});
