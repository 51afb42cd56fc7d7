import { MINUTE_MS } from '@horti/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type FieldBinding, useFormat } from '../platform/index.ts';
import { Field, type FieldProps, useBoxStyles } from './Field.tsx';
import { SIZE, TYPE, useTheme } from './theme.ts';

/** Picks a moment in the device's zone. The value is ISO 8601, or empty. */
export function DateTimeField({ value, onChange, ...field }: FieldProps & FieldBinding<string>): ReactNode {
  const theme = useTheme();
  const box = useBoxStyles();
  const format = useFormat();
  // The input follows the browser's language, where 01/06 may be January or June.
  const readBack = value && format.dateTime(value);
  return (
    <Field {...field} hint={[readBack, field.hint].filter(Boolean).join(' · ') || undefined}>
      <View style={[box.box, field.error !== undefined && box.invalid]}>
        {/* Uncontrolled, because a half-typed date has no value to hand back. */}
        <input
          type="datetime-local"
          aria-label={field.label}
          defaultValue={value && toWallClock(value)}
          max="2099-12-31T23:59"
          onChange={({ target }) => onChange(fromWallClock(target.value))}
          style={{
            flex: 1,
            minWidth: 0,
            height: SIZE.touch,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: theme.ink,
            colorScheme: theme.isDark ? 'dark' : 'light',
            fontFamily: TYPE.body.fontFamily,
            fontSize: TYPE.body.fontSize,
          }}
        />
      </View>
    </Field>
  );
}

function toWallClock(timestamp: string): string {
  const moment = new Date(timestamp);
  return new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

function fromWallClock(text: string): string {
  const moment = new Date(text);
  return Number.isNaN(moment.getTime()) ? '' : moment.toISOString();
}
