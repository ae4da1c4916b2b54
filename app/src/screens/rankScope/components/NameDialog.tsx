import { searchNameSchema } from '@mcg/core';

import { Dialog } from '~/components/Dialog';
import { Notice } from '~/components/Notice';
import { TextField } from '~/components/TextField';
import { useForm } from '~/hooks/useForm';

interface NameDialogProps {
  title: string;
  name?: string;
  /** When this rejects, the dialog stays open with the name and shows why. */
  onName: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameDialog({ title, name = '', onName, onClose }: NameDialogProps) {
  const form = useForm({
    schema: searchNameSchema,
    initialValues: { name },
    onSubmit: (values) => onName(values.name).then(onClose),
  });
  return (
    <Dialog
      title={title}
      confirm={{ label: 'Save', onPress: form.submit, busy: form.busy }}
      onCancel={onClose}
    >
      <TextField
        {...form.field('name')}
        label="Name"
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="accent" text={form.failure} />}
    </Dialog>
  );
}
