import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { AssessmentPart } from '@mcg/core';

import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

/** Leaves the end of the tab before in view, as a sign that the strip scrolls. */
const PEEK = 32;

interface SectionTabsProps {
  sections: AssessmentPart['sections'];
  currentId: string;
  onChoose: (sectionId: string) => void;
}

export function SectionTabs({ sections, currentId, onChoose }: SectionTabsProps) {
  const { colors } = useAppearance();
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
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label="Sections" style={styles.tabs}>
          {sections.map(({ id, title }) => {
            const active = id === currentId;
            return (
              <Tappable
                key={id}
                role="tab"
                aria-selected={active}
                onPress={() => onChoose(id)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsets((known) => ({ ...known, [id]: layout.x }))
                }
                style={[styles.tab, { borderColor: active ? colors.primary : colors.border }]}
              >
                <Text
                  size="small"
                  weight="medium"
                  color={active ? 'accent' : 'quiet'}
                  maxScale={1.5}
                >
                  {title}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: metrics.border,
  },
});
