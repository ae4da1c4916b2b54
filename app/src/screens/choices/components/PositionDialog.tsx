import { z } from 'zod';

import { formatNumber, parseWholeNumber } from '@mcg/core';

import { Dialog } from '~/components/Dialog';
import { TextField } from '~/components/TextField';
import { useForm } from '~/hooks/useForm';

interface PositionDialogProps {
  name: string;
  count: number;
  onMove: (index: number) => void;
  onClose: () => void;
}

export function PositionDialog({ name, count, onMove, onClose }: PositionDialogProps) {
  const range = `Enter a number from 1 to ${formatNumber(count)}`;
  const position = z.int(range).min(1, range).max(count, range);
  const form = useForm({
    schema: z.object({ position: z.string().transform(parseWholeNumber).pipe(position) }),
    initialValues: { position: '' },
    onSubmit: (values) => {
      onMove(values.position - 1);
      onClose();
    },
  });
  return (
    <Dialog
      title="Move a choice"
      message={name}
      confirm={{ label: 'Move', onPress: form.submit }}
      onCancel={onClose}
    >
      <TextField
        {...form.field('position')}
        label="Position"
        placeholder={`1 to ${formatNumber(count)}`}
        inputMode="numeric"
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
