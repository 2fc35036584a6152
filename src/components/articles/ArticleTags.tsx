import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Article } from '../../db/model';
import { useArticleActions } from '../../hooks/useArticleActions';
import { ChipButton } from '../ui/ChipButton';
import { ChipGroup } from '../ui/ChipGroup';
import { Section } from '../ui/Section';

export function ArticleTags({ article }: { article: Article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeTag } = useArticleActions(article.id);
  return (
    <Section title={t('tags.title')}>
      <ChipGroup>
        {article.tags.map((tag) => (
          <ChipButton
            key={tag.id}
            text={tag.name}
            label={t('tags.remove', { name: tag.name })}
            trailingIcon="close"
            onPress={() => void removeTag(tag.id)}
          />
        ))}
        <ChipButton
          text={t('tags.add')}
          icon="add"
          color="accent"
          onPress={() => navigation.navigate('AddTag', { articleId: article.id })}
        />
      </ChipGroup>
    </Section>
  );
}
