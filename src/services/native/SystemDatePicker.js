import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, Text, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme';

// The picker works in the device's time zone. toISOString and new Date('yyyy-MM-dd') use UTC and
// would shift the day.
const toDate = calendarDate => (calendarDate ? parseISO(calendarDate) : undefined);
const toCalendarDate = date => format(date, 'yyyy-MM-dd');

function AndroidDialog({ value, limits, onConfirm, onCancel }) {
  // The library reopens its dialog whenever a handler's identity changes.
  const [handlers] = useState({
    onValueChange: (event, date) => onConfirm(toCalendarDate(date)),
    onDismiss: onCancel,
  });
  return <DateTimePicker mode="date" display="spinner" value={value} {...limits} {...handlers} />;
}

/** iOS has only an inline picker, so the sheet around it is ours. */
function IosSheet({ title, value, limits, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [date, setDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <View style={styles.bar}>
            <Button title={t('cancel')} color={colors.textSecondary} onPress={onCancel} />
            <Text role="heading" allowFontScaling={false} style={styles.title}>
              {title}
            </Text>
            <Button
              title={t('done')}
              color={colors.accentText}
              onPress={() => onConfirm(toCalendarDate(date))}
            />
          </View>
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            value={date}
            onValueChange={(event, selectedDate) => setDate(selectedDate)}
            {...limits}
          />
        </View>
      </View>
    </Modal>
  );
}

/** @param {import('../interfaces/views').DatePickerProps} props */
export function SystemDatePicker({ value, minimumDate, maximumDate, ...props }) {
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
  const limits = { minimumDate: toDate(minimumDate), maximumDate: toDate(maximumDate) };
  return <Picker value={toDate(value)} limits={limits} {...props} />;
}

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    alignItems: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xxxl,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  bar: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  title: { ...typography.button, flex: 1, textAlign: 'center', color: colors.text },
}));
