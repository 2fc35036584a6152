import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '../../db/model';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const MAX_VISIBLE_TAG_COUNT = 3;

export function CardFooter({ article, onTagPress }: { article: Article; onTagPress: (tagId: string) => void }) {
  const { t } = useTranslation();
  const { tags, readingMinutes } = article;
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;

  if (tags.length === 0 && readingMinutes === null) return null;
  return (
    <View className="-mb-2.5 flex-row items-center gap-1.5">
      {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
        <Touchable
          key={tag.id}
          label={t('tags.showArticles', { name: tag.name })}
          onPress={() => onTagPress(tag.id)}
          className="min-w-11 shrink py-2.5"
        >
          <View className="rounded-md bg-surface-muted px-2 py-1">
            <AppText variant="tag" color="textSecondary" className="text-center" numberOfLines={1}>
              {tag.name}
            </AppText>
          </View>
        </Touchable>
      ))}
      {hiddenTagCount > 0 && (
        <AppText variant="tag" color="textMuted">
          +{hiddenTagCount}
        </AppText>
      )}
      {readingMinutes !== null && (
        <AppText variant="metadata" color="textMuted" className="ml-auto py-2 pl-2">
          {t('article.readingTime', { count: readingMinutes })}
        </AppText>
      )}
    </View>
  );
}
