import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Button } from './button';
import { PickerOpener } from './field';
import { Sheet } from './sheet';
import type { WhenFieldProps } from './when-field.types';

const MODES = {
  date: { stored: 'yyyy-MM-dd', shown: 'ccc d LLL yyyy', icon: 'calendar-outline', display: 'inline' },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'time-outline', display: 'spinner' },
} as const;

export function WhenField({ mode, value, onChange, earliest, ...field }: WhenFieldProps): ReactElement {
  const colors = usePalette();
  const [draft, setDraft] = useState<Date | null>(null);
  const { stored, shown, icon, display } = MODES[mode];
  const read = (text: string): DateTime => DateTime.fromFormat(text, stored, { locale: 'en-US' });
  const commit = (picked: Date): void =>
    onChange(DateTime.fromJSDate(picked, { zone: 'local' }).toFormat(stored, { locale: 'en-US' }));
  const minimumDate = earliest ? read(earliest).toJSDate() : undefined;

  function open(): void {
    const start = value ? read(value).toJSDate() : (minimumDate ?? DateTime.now().startOf('hour').toJSDate());
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      minimumDate,
      is24Hour: true,
      onChange: (event, picked) => {
        if (event.type === 'set' && picked) commit(picked);
      },
    });
  }

  return (
    <>
      <PickerOpener
        {...field}
        icon={icon}

        shown={value ? read(value).toFormat(shown) : undefined}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label="Done"
              onPress={() => {
                setDraft(null);
                commit(draft);
              }}
            />
          }
        >
          <DateTimePicker
            testID="when-picker"
            mode={mode}
            display={display}
            value={draft}
            minimumDate={minimumDate}
            minuteInterval={5}
            locale="en-GB"
            accentColor={colors.accent}
            onChange={(_event, picked) => picked && setDraft(picked)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
