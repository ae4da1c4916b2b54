import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { MAX_COMPARE_ROWS, MIN_COMPARE_ROWS, type Search } from '@mcg/core';

import { Button, IconButton } from '~/components/Button';
import { LiveText } from '~/components/LiveText';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { useAppSelector } from '~/data/account/useStudent';
import { ticksCleared } from '~/redux/ticksSlice';

import { candidateParams } from '../address';

export function CompareBar({ search }: { search: Search }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { keys, refused } = useAppSelector(({ ticks }) => ticks);
  const tooFew = keys.length < MIN_COMPARE_ROWS;
  const params = { ...candidateParams(search), year: String(search.year), seats: keys.join() };
  return (
    <>
      {refused && <Notice tone="accent" text={`Compare up to ${MAX_COMPARE_ROWS} rows`} />}
      <Row gap={4}>
        <IconButton label="Clear ticks" icon="x" onPress={() => dispatch(ticksCleared())} />
        <LiveText size="small" maxScale={1.3} flex="fill">
          {tooFew ? 'Tick one more' : `${keys.length} ticked`}
        </LiveText>
        <Button
          label="Compare"
          disabled={tooFew}
          maxScale={1.3}
          onPress={() => navigation.navigate('Compare', params)}
        />
      </Row>
    </>
  );
}
