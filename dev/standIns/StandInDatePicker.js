import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';

const DATE_FORMAT = 'yyyy-MM-dd';

/** @param {import('../../src/services/interfaces/views').DatePickerProps} props */
export function StandInDatePicker({ title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const [date, setDate] = useState(value);
  const isValid =
    date.length === DATE_FORMAT.length &&
    isMatch(date, DATE_FORMAT) &&
    date >= (minimumDate ?? date) &&
    date <= (maximumDate ?? date);

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{title}</Text>
          <TextInput
            autoFocus
            aria-label="Date (YYYY-MM-DD)"
            style={styles.input}
            value={date}
            onChangeText={setDate}
          />
          <Button title="OK" color="#2B4FE0" disabled={!isValid} onPress={() => onConfirm(date)} />
          <Button title="Cancel" color="#626977" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: { width: 280, gap: 12, padding: 20, borderRadius: 24, backgroundColor: '#FFFFFF' },
  title: { fontSize: 19, fontWeight: '700', color: '#14161C' },
  input: { padding: 12, borderRadius: 12, fontSize: 17, backgroundColor: '#F4F5F8' },
});
