import { profileInput } from '@genchi/domain/accounts';
import { MAX_FAVOURITE_ARTISTS } from '@genchi/domain/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipCloud, Text, TextBox } from '../../../components/common';
import { useTypedQuery } from '../hooks/useTypedQuery';
import { useArtistSuggestions } from '../hooks/useArtistSuggestions';

const withoutRepeats = names =>
  profileInput.fields.favouriteArtists.cast(names);

/** A form's favourite artists. Text still in the box counts as the last of them, so it is never lost. */
export const ArtistTagsInput = ({ control, name }) => {
  const { t } = useTranslation('search');
  const { field, fieldState } = useController({ control, name });
  const { text, q, type, commit } = useTypedQuery();
  const names = field.value ?? [];
  const tags = names.at(-1) === text ? names.slice(0, -1) : names;
  const suggested = useArtistSuggestions(q, tags);
  const hasRoom = tags.length < MAX_FAVOURITE_ARTISTS;

  const handleTyping = typed => {
    type(typed);
    field.onChange(typed ? [...tags, typed] : tags);
  };

  const add = artist => {
    commit('');
    field.onChange(withoutRepeats([...tags, artist]));
  };

  return (
    <View>
      <TextBox
        ref={field.ref}
        label={t('favourites.label')}
        placeholder={t('favourites.placeholder')}
        hint={hasRoom ? t('favourites.hint') : t('favourites.full')}
        // A list's errors sit at the positions of its faulty items.
        error={[fieldState.error].flat().find(Boolean)}
        counter={
          <Text variant="caption" color="secondary">
            {`${tags.length}/${MAX_FAVOURITE_ARTISTS}`}
          </Text>
        }
        value={text}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={handleTyping}
        onSubmitEditing={() => hasRoom && add(text)}
        onBlur={field.onBlur}
      />
      {hasRoom && text !== '' && (
        <ChipCloud role="group" aria-label={t('suggestions')}>
          {withoutRepeats([...suggested, text]).map(artist => (
            <Chip
              key={artist}
              icon="add"
              label={artist}
              onPress={() => add(artist)}
            />
          ))}
        </ChipCloud>
      )}
      <ChipCloud>
        {tags.map((tag, position) => (
          <Chip
            key={position}
            label={tag}
            onRemove={() =>
              field.onChange(names.filter((_, at) => at !== position))
            }
          />
        ))}
      </ChipCloud>
    </View>
  );
};
