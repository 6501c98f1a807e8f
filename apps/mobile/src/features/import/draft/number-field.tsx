import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { TextField } from '../../../ui/text-field.tsx';

interface NumberFieldProps {
  label: string;
  /** Zero shows as an empty field. */
  value: number;
  maxLength: number;
  placeholder?: string;
  hint?: string;
  error?: string;
  onChange: (value: number) => void;
}

/** A whole-number field that shares a wrapping row equally, or fills it when text is large. */
export function NumberField({ value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.fullWidth : styles.column}>
      <TextField
        {...fieldProps}
        inputMode="numeric"
        selectTextOnFocus
        value={value === 0 ? '' : String(value)}
        onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 }, fullWidth: { width: '100%' } });
