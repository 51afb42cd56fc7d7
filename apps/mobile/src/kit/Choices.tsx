import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import type { FieldBinding } from '../platform/index.ts';
import { Field, type FieldProps } from './Field.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Grow, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { makeStyles, RADIUS, SIZE, SPACE, useTheme } from './theme.ts';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  /** The chip opens a list of choices. */
  opens?: boolean;
}

export function Chip({ label, onPress, role = 'button', selected = false, icon, opens }: ChipProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const ink = selected ? theme.onPrimary : theme.ink;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.chipTarget}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.chipSelected]}>
        {icon && <Icon name={icon} size={16} colour={ink} />}
        <Text variant="label" colour={ink} style={styles.chipLabel}>
          {label}
        </Text>
        {opens && <Icon name="down" size={16} colour={ink} />}
      </Row>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup(props: ViewProps): ReactNode {
  return <Row {...props} wrap style={useStyles().chips} />;
}

/** Chips in one line, which scrolls out to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceProps<T> extends FieldProps, FieldBinding<T> {
  options: Option<T>[];
}

/** One choice among a few, all in view. */
export function ChoiceField<T>({ options, value, onChange, ...field }: ChoiceProps<T>): ReactNode {
  return (
    <Field {...field}>
      <ChipGroup role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** Switches between two or three views of one thing. */
export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.segmentChosen]}
          >
            <Text variant="label" centred colour={isChosen ? theme.onPrimary : theme.muted}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function Toggle({ label, hint, value, onChange }: FieldProps & FieldBinding<boolean>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Grow>
        <Text variant="label">{label}</Text>
        {hint !== undefined && (
          <Text variant="small" muted>
            {hint}
          </Text>
        )}
      </Grow>
      <View style={[styles.rail, value && styles.railOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  chips: { rowGap: 0 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  chipTarget: { minHeight: SIZE.touch, justifyContent: 'center', maxWidth: '100%', borderRadius: RADIUS.pill },
  chip: {
    minHeight: 40,
    minWidth: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  chipSelected: { backgroundColor: theme.primary, borderColor: theme.primary },
  chipLabel: { fontSize: 15 },
  track: { backgroundColor: theme.sunken, borderRadius: RADIUS.pill },
  segment: {
    flex: 1,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  segmentChosen: { backgroundColor: theme.primary },
  toggle: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rail: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: theme.outline },
  railOn: { backgroundColor: theme.primary, alignItems: 'flex-end' },
  knob: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: theme.surface },
}));
