import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedSection } from '@app/components/GroupedSection';
import { TextField } from '@app/components/TextField';
import type { Editor } from '@app/hooks/useEditor';
import { useAppSelector } from '@app/redux/hooks';
import type { ItemValues } from '@data/items/saveItem';
import { addTags } from '@data/items/tags';
import { searchEntries } from '@data/search';

import { selectLocationSearchEntries } from '../selectors';
import { ChipButtons } from './ChipButtons';

const MAX_SUGGESTION_COUNT = 4;

/** Storage location, tags and notes. */
export function ItemSearchFieldsSection({
  editor,
}: {
  editor: Editor<ItemValues>;
}): ReactElement {
  const { values, setValues, getError } = editor;
  const locationEntries = useAppSelector(selectLocationSearchEntries);
  const suggestions = searchEntries(locationEntries, values.storageLocation)
    .filter(location => location !== values.storageLocation.trim())
    .slice(0, MAX_SUGGESTION_COUNT);

  /** Turns the text up to the last comma into tags. */
  function changeTagText(text: string): void {
    const endIndex = text.lastIndexOf(',') + 1;
    setValues({
      tags: addTags(values.tags, text.slice(0, endIndex)),
      tagText: text.slice(endIndex),
    });
  }

  return (
    <GroupedSection title="Finding it">
      <View>
        <TextField
          label="Stored at"
          placeholder="Such as Shelf B"
          enterKeyHint="done"
          value={values.storageLocation}
          error={getError('storageLocation')}
          onChangeText={storageLocation => setValues({ storageLocation })}
        />
        <ChipButtons
          labels={suggestions}
          actionLabel="Use location"
          icon="map-marker-outline"
          tone="textSecondary"
          onPress={storageLocation => setValues({ storageLocation })}
        />
      </View>
      <View>
        <TextField
          label="Tags"
          placeholder="Add a tag"
          autoCapitalize="none"
          enterKeyHint="enter"
          submitBehavior={values.tagText === '' ? 'blurAndSubmit' : 'submit'}
          value={values.tagText}
          error={getError('tags')}
          onChangeText={changeTagText}
          onSubmitEditing={() => changeTagText(`${values.tagText},`)}
        />
        <ChipButtons
          labels={values.tags}
          actionLabel="Remove tag"
          icon="close"
          tone="accent"
          onPress={removedTag =>
            setValues({ tags: values.tags.filter(tag => tag !== removedTag) })
          }
        />
      </View>
      <TextField
        multiline
        label="Notes"
        placeholder="Type or dictate"
        value={values.notes}
        error={getError('notes')}
        onChangeText={notes => setValues({ notes })}
      />
    </GroupedSection>
  );
}
