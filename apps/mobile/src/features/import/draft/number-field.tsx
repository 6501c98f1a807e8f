import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** A whole-number field that shares a row equally with its siblings. */
export function NumberField({ value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  return (
    <View style={styles.column}>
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

const styles = StyleSheet.create({ column: { flex: 1 } });
