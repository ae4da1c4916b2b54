import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { fonts, metrics, textSizes } from '~/styles/theme';

import { AlertText } from './AlertText';
import { LabelledField } from './ChoiceField';
import { Row } from './Row';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function InputBox(props: InputProps & { leading?: ReactNode; trailing?: ReactNode }) {
  const { label, error, leading, trailing, value, onChangeText, ...input } = props;
  // In a sheet or a dialog the new `value` comes one render late, which would move the caret.
  const [typed, setTyped] = useState({ text: value, over: value });
  if (typed.over !== value) setTyped({ text: value, over: value });
  const { colors, fontScale } = useAppearance();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'text' : 'border';
  return (
    <Row ground="card" edge={error ? 'accent' : restingBorder} style={styles.box}>
      {leading}
      <TextInput
        {...input}
        value={typed.text}
        onChangeText={(text) => {
          setTyped({ text, over: value });
          onChangeText?.(text);
        }}
        aria-label={label}
        allowFontScaling={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.text, fontSize: textSizes.body * fontScale }]}
      />
      {trailing}
    </Row>
  );
}

export function TextField(props: InputProps & { trailing?: ReactNode }) {
  return (
    <LabelledField label={props.label}>
      <InputBox {...props} />
      {props.error && <AlertText>{props.error}</AlertText>}
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 12, borderWidth: metrics.border, borderRadius: metrics.cardRadius },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.target,
    paddingVertical: metrics.gap,
    fontFamily: fonts.regular,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
