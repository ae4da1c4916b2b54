import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_QUOTAS } from '@mcg/core';

import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { PickerRow } from '~/components/PickerRow';
import { PickerSheet } from '~/components/PickerSheet';
import { SwitchRow } from '~/components/SwitchRow';
import { Tappable } from '~/components/Tappable';
import { Hint, Text } from '~/components/Text';
import { quotaOptions } from '~/components/pickerOptions';
import type { CachedDirectory } from '~/data/directory/directory';

import { shortList } from '../wording';
import type { SearchForm } from './useSearchForm';

export function MoreOptions({ form, directory }: { form: SearchForm; directory: CachedDirectory }) {
  const [open, setOpen] = useState(false);
  const [picking, setPicking] = useState(false);
  const { quotas, stray } = form.values;
  return (
    <>
      <View>
        <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
          <Text weight="medium" flex="fill">
            More options
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color="quiet" />
        </Tappable>
        {!open && (
          <Hint style={styles.summary}>
            {shortList(quotas.filter((quota) => !DEFAULT_QUOTAS.includes(quota))) ||
              'No other quota'}{' '}
            · {stray ? 'With' : 'No'} stray rounds
          </Hint>
        )}
      </View>
      {open && (
        <Card gap={12}>
          <PickerRow
            label="Quotas"
            value={shortList(quotas)}
            placeholder="None chosen"
            onPress={() => setPicking(true)}
          />
          <SwitchRow
            label="Include stray rounds"
            detail="They fill leftover seats, so they flatter the estimate"
            value={stray}
            onChange={(value) => form.change({ stray: value })}
          />
        </Card>
      )}
      {picking && (
        <PickerSheet
          title="Quotas"
          options={quotaOptions(directory.quotas, quotas)}
          selected={quotas}
          onChange={(names) => form.change({ quotas: names })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center' },
  summary: { marginTop: -10, pointerEvents: 'none' },
});
