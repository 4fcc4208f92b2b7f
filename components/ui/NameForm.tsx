import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import * as z from 'zod';

import { useText } from '@/contexts/LanguageContext';
import { MAX_NAME_LENGTH, nameSchema, type NameProblem } from '@/domain/names';

import { Button } from './Button';
import { flex, Row } from './Row';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props {
  label: string;
  placeholder?: string;
  submitLabel: string;
  initialName?: string;
  /** The names of the others, which this one may not repeat. */
  takenNames: readonly string[];
  autoFocus?: boolean;
  onSubmit: (name: string) => void;
}

/** Asks, inside a sheet, for the name of something that the user keeps. */
export function NameForm({
  label,
  submitLabel,
  initialName = '',
  takenNames,
  onSubmit,
  ...rest
}: Props): ReactNode {
  const { t } = useText();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: nameSchema(takenNames) })),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submit = handleSubmit(
    ({ name }) => {
      Toast.hide();
      onSubmit(name);
      reset({ name: initialName && name });
    },
    () => Toast.show({ type: 'error', text1: t('name.notSaved') }),
  );

  return (
    <View style={styles.form}>
      <Text variant="kicker" tone="muted">
        {label}
      </Text>
      <Row>
        <TextField
          inSheet
          label={label}
          value={field.value}
          invalid={fieldState.invalid}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submit()}
          returnKeyType="done"
          style={flex.fill}
          {...rest}
        />
        <Button label={submitLabel} onPress={() => void submit()} />
      </Row>
      {fieldState.error && (
        <Text role="alert" variant="secondary" tone="danger">
          {t(`name.${fieldState.error.message as NameProblem}`, { max: MAX_NAME_LENGTH })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 6 } });
