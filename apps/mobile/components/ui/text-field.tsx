import { countCharacters } from '@alumni/contract';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Field, useFieldStyles, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'maxLength'> {
  value: string;
  onChange: (text: string) => void;
  /** Shows a counter. Typing is never cut off, since that would break a Japanese conversion. */
  limit?: number;
  password?: boolean;
  ref?: Ref<TextInput>;
}

function Counter({ text, limit }: { text: string; limit: number }): ReactElement {
  const used = countCharacters(text);
  return (
    <Text variant="caption" ink={used > limit ? 'danger' : 'quiet'}>
      {used}/{limit}
    </Text>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, onChange, limit, password, onFocus, onBlur, style, ...input } = props;
  const styles = useFieldStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const counter = limit !== undefined && <Counter text={input.value} limit={limit} />;
  return (
    <Field label={label} hint={hint} error={error} aside={counter}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={2}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tall, style]}
          {...input}
        />
        {password && (
          <IconButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
