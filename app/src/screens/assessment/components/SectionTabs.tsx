import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { AssessmentPart } from '@mcg/core';

import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

/** Leaves the end of the tab before in view, as a sign that the strip scrolls. */
const PEEK = 32;
const MIN_TAB_WIDTH = 64;
const MAX_SCALE = 1.2;

interface SectionTabsProps {
  part: AssessmentPart;
  currentId: string;
  onChoose: (sectionId: string) => void;
}

/** `1–30`, which tells two sections apart even if their titles are alike or cut short. */
function rangeOf({ questions }: AssessmentPart, id: string): string {
  const orders = questions.filter(({ sectionId }) => sectionId === id).map(({ order }) => order);
  return [...new Set([orders[0], orders.at(-1)])].join('–');
}

/** The tabs share the width, so that all are in view. Only many sections make the strip scroll. */
export function SectionTabs({ part, currentId, onChoose }: SectionTabsProps) {
  const { fontScale } = useAppearance();
  const minWidth = MIN_TAB_WIDTH * Math.min(fontScale, MAX_SCALE) * part.sections.length;
  const strip = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[currentId] ?? 0;

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [offset]);

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.strip, { minWidth }]}
      >
        <View role="tablist" aria-label="Sections" style={styles.tabs}>
          {part.sections.map(({ id, title }) => {
            const active = id === currentId;
            const color = active ? 'accent' : 'quiet';
            const text = { size: 'tiny', color, maxScale: MAX_SCALE } as const;
            return (
              <Tappable
                key={id}
                role="tab"
                aria-selected={active}
                onPress={() => onChoose(id)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsets((known) => ({ ...known, [id]: layout.x }))
                }
                edge={active ? 'primary' : 'border'}
                style={styles.tab}
              >
                <Text {...text} weight="medium" centered numberOfLines={2}>
                  {title}
                </Text>
                <Text {...text}>{rangeOf(part, id)}</Text>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%' },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 2,
    paddingBottom: 4,
    borderBottomWidth: metrics.border,
  },
});
