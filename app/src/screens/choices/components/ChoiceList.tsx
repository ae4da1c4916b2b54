import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Choice, formatCount, seatKey } from '@mcg/core';

import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Disclaimer } from '~/components/Disclaimer';
import { LiveText } from '~/components/LiveText';
import { Caption } from '~/components/Text';
import { LIST_PROPS } from '~/components/list';
import { SharePdfButton } from '~/components/pdf/SharePdfButton';
import { useUser } from '~/data/account/useStudent';
import { useChoiceEdits } from '~/data/choices/useChoices';
import { candidateLabel } from '~/data/directory/labels';
import { metrics } from '~/styles/theme';

import { choicesDocument } from '../choicesDocument';
import { type MarkedList, lineOf, summaryOf } from '../lines';
import { ChoiceRow } from './ChoiceRow';
import { PositionDialog } from './PositionDialog';

export function ChoiceList({ list }: { list: MarkedList }) {
  const { choices } = list;
  const user = useUser();
  const { move, remove } = useChoiceEdits();
  const [moving, setMoving] = useState<Choice | null>(null);

  const header = (
    <View style={styles.header}>
      <LiveText weight="medium">{summaryOf(list)}</LiveText>
      <Caption>
        {`${formatCount(choices.length, 'choice')} · ${candidateLabel(list.candidate)} · Tap a number to change it`}
      </Caption>
      <Disclaimer />
      <DirectoryBanners />
      <SharePdfButton makeDocument={() => choicesDocument(user, list)} />
    </View>
  );

  return (
    <>
      <FlashList
        {...LIST_PROPS}
        data={choices}
        keyExtractor={seatKey}
        renderItem={({ item, index }) => (
          <ChoiceRow
            line={lineOf(item, index, list)}
            index={index}
            isLast={index === choices.length - 1}
            year={list.year}
            onMove={(to) => move(item, to)}
            onAskPosition={() => setMoving(item)}
            onRemove={() => remove(item)}
          />
        )}
        ListHeaderComponent={header}
      />
      {moving && (
        <PositionDialog
          name={`${moving.courseName} at ${moving.collegeName}`}
          count={choices.length}
          onMove={(index) => move(moving, index)}
          onClose={() => setMoving(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: metrics.gap, paddingBottom: 12 } });
