import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox, type InputProps } from './TextField';

export function SearchBox(props: InputProps & { onChangeText: (text: string) => void }) {
  return (
    <InputBox
      {...props}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="quiet" />}
      trailing={
        props.value !== '' && (
          <IconButton label="Clear search" icon="x" onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
