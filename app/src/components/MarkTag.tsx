import { StyleSheet } from 'react-native';

import type { Step } from '~/data/directory/marks';
import { metrics } from '~/styles/theme';

import { Box } from './Box';
import { Tag } from './Tag';
import { Text } from './Text';

const TAGS = {
  within: { label: 'Within previous closing rank', brief: 'Within', tone: 'good', icon: 'check' },
  near: { label: 'Near (within 10%)', brief: 'Near', tone: 'caution', icon: 'alert-triangle' },
  out: { label: 'Out of reach', brief: 'Out of reach', tone: 'quiet', icon: 'minus' },
} as const;

export const briefMark = (step: Step): string =>
  step === 'well' ? 'Well within' : TAGS[step].brief;

/** The only solid tag, so that it stands out from Within in a long list. */
const WellTag = () => (
  <Box ground="good" style={styles.well}>
    <Text size="tiny" weight="bold" color="background">
      {briefMark('well')}
    </Text>
  </Box>
);

/** `brief` is for a table cell or a crowded row. In full, Well within is a second tag. */
export function MarkTag({ mark, brief = false }: { mark: Step; brief?: boolean }) {
  if (mark === 'well') {
    return (
      <>
        {!brief && <MarkTag mark="within" />}
        <WellTag />
      </>
    );
  }
  const tag = TAGS[mark];
  return <Tag label={brief ? tag.brief : tag.label} tone={tag.tone} icon={tag.icon} />;
}

const styles = StyleSheet.create({
  well: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: metrics.tagRadius,
  },
});
