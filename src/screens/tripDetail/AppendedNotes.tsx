import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { LIMITS } from '../../domain/limits';
import type { Trip } from '../../domain/trip';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useToast } from '../../hooks/useToast';
import { listChangeLogEntries } from '../../logbook/trips/changeLog';
import { commitAppendedNote } from '../../logbook/trips/draftCommands';
import { EntryOrigin } from './EntryOrigin';
import type { TripForm } from './useTripForm';

/** The notes that were appended to a finalised trip, oldest first, and the field for another one. */
export function AppendedNotes({ trip, tripForm: { form, commitFields } }: { trip: Trip; tripForm: TripForm }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const entries = useLogbookQuery(listChangeLogEntries, trip);
  const notes = entries.filter(({ field }) => field === 'appendedNote').reverse();

  function appendNote() {
    if (!commitFields(commitAppendedNote)) return;
    Keyboard.dismiss();
    showToast({ message: t('tripDetail.done.noteAdded') });
  }

  return (
    <>
      {notes.map((note) => (
        <Card key={note.id} className="gap-1">
          <AppText selectable>{note.newValue}</AppText>
          <EntryOrigin entry={note} />
        </Card>
      ))}
      <form.Field name="appendedNote">
        {(field) => (
          <View className="gap-2">
            <FormTextField
              field={field}
              label={t('tripDetail.appendedNote.label')}
              placeholder={t('tripDetail.appendedNote.placeholder')}
              characterLimit={LIMITS.notesLength}
              multiline
            />
            {field.state.value.trim() !== '' && (
              <Button icon="add" label={t('tripDetail.appendedNote.submit')} onPress={appendNote} />
            )}
          </View>
        )}
      </form.Field>
    </>
  );
}
