import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';

/** Well beyond the longest listed name. */
const MAX_QUERY_LENGTH = 80;

export function LookupField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  const { t } = useText();
  const input = useRef<TextInput>(null);

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={input}
        autoFocus
        role="searchbox"
        label={t('shell.lookUp')}
        placeholder={t('lookup.field')}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="dim"
          label={t('lookup.clear')}
          style={styles.clear}
          onPress={clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: 10 },
  input: { paddingRight: TOUCH_TARGET },
  clear: { position: 'absolute', right: 0 },
});
