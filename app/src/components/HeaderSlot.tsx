import { useRoute } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';

type SlotName = 'title' | 'corner';

// A header and its screen mount in either order, so each leaves its part for the other to find.
const contents = new Map<string, ReactNode>();
const slots = new Map<string, (content: ReactNode) => void>();

const useSlotId = (name: SlotName) => `${useRoute().key} ${name}`;

/** A place in the navigator's header. Unlike `setOptions`, filling it redraws nothing else. */
export function HeaderSlot({ name }: { name: SlotName }) {
  const id = useSlotId(name);
  const [content, setContent] = useState<ReactNode>();
  useLayoutEffect(() => {
    slots.set(id, setContent);
    slots.get(id)?.(contents.get(id));
    return () => void slots.delete(id);
  }, [id]);
  return content;
}

/** Draws `content` in a slot of this screen's header. */
export function useHeaderSlot(name: SlotName, content: ReactNode): void {
  const id = useSlotId(name);
  useLayoutEffect(() => {
    contents.set(id, content);
    slots.get(id)?.(content);
    return () => void contents.delete(id);
  }, [id, content]);
}
