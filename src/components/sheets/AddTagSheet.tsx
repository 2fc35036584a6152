import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TAG_NAME_LENGTH } from '../../db/model';
import { useArticle } from '../../hooks/articleQueries';
import { useTags } from '../../hooks/tagQueries';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { addUserTag } from '../../services/tags/articleTags';
import { validateTagName } from '../../services/tags/validateTagName';
import type { StackRouteProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/ChipButton';
import { ChipGroup } from '../ui/ChipGroup';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const SUGGESTION_COUNT = 8;

export function AddTagSheet({ route }: StackRouteProps<'AddTag'>) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { database } = useServices();
  const [name, setName] = useState('');
  const [wasNameRejected, setWasNameRejected] = useState(false);
  const nameStatus = validateTagName(name);
  const isNameErrorVisible = nameStatus !== 'valid' && (wasNameRejected || nameStatus === 'tooLong');

  const attachedTagIds = useArticle(articleId)?.tags.map(({ id }) => id) ?? [];
  const matchingTags = useTags(name, SUGGESTION_COUNT + attachedTagIds.length) ?? [];
  const suggestions = matchingTags.filter(({ id }) => !attachedTagIds.includes(id)).slice(0, SUGGESTION_COUNT);

  const { submitForm, isSubmitting, errorMessage } = useSubmission(async (tagName: string) => {
    await addUserTag(database, articleId, tagName);
    closeRoute();
  });

  function handleAdd() {
    setWasNameRejected(nameStatus !== 'valid');
    if (nameStatus === 'valid') submitForm(name);
  }

  return (
    <Sheet
      title={t('tags.add')}
      dismissal={name.trim() === '' ? 'allow' : 'confirm'}
      errorMessage={errorMessage}
      footer={<Button label={t('common.add')} isBusy={isSubmitting} onPress={handleAdd} />}
    >
      <TextField
        label={t('tags.name')}
        placeholder={t('tags.name')}
        icon="pricetag-outline"
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleAdd}
        errorMessage={
          isNameErrorVisible ? t(`tags.nameErrors.${nameStatus}`, { maxLength: MAX_TAG_NAME_LENGTH }) : null
        }
        returnKeyType="done"
        autoCapitalize="none"
        autoFocus
      />
      {suggestions.length > 0 && (
        <Section title={t('tags.suggestions')}>
          <ChipGroup>
            {suggestions.map((tag) => (
              <ChipButton key={tag.id} prefix="#" text={tag.name} onPress={() => submitForm(tag.name)} />
            ))}
          </ChipGroup>
        </Section>
      )}
    </Sheet>
  );
}
