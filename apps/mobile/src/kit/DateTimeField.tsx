import { LANGUAGE_TAGS } from '@horti/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { type FieldBinding, serverNowMs, useFormat } from '../platform/index.ts';
import type { FieldProps } from './Field.tsx';
import { PickerButton } from './Picker.tsx';
import { Sheet } from './Sheet.tsx';
import { useTheme } from './theme.ts';

/** Picks a moment in the device's zone. The value is ISO 8601, or empty. */
export function DateTimeField({ value, onChange, ...field }: FieldProps & FieldBinding<string>): ReactNode {
  const format = useFormat();
  const { link } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const moment = new Date(value || serverNowMs());
  const keep = (_event: unknown, picked: Date): void => onChange(picked.toISOString());

  // Android has no picker for both at once.
  const askAndroid = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: moment,
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({ mode: 'time', value: day, is24Hour: true, onValueChange: keep }),
    });

  return (
    <>
      <PickerButton
        {...field}
        icon="calendar"
        text={value ? format.dateTime(value) : undefined}
        onPress={Platform.OS === 'android' ? askAndroid : () => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <DateTimePicker
            mode="datetime"
            display="inline"
            locale={LANGUAGE_TAGS[format.locale]}
            accentColor={link}
            value={moment}
            onValueChange={keep}
          />
        </Sheet>
      )}
    </>
  );
}
