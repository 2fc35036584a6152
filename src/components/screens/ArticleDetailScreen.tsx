import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '../../db/model';
import { useArticle } from '../../hooks/articleQueries';
import { useArticleActions } from '../../hooks/useArticleActions';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useNoteAutosave } from '../../hooks/useNoteAutosave';
import { ArticleCategory } from '../articles/ArticleCategory';
import { ArticleHeading } from '../articles/ArticleHeading';
import { ArticleTags } from '../articles/ArticleTags';
import { ArticleToolbar } from '../articles/ArticleToolbar';
import { SummaryPanel } from '../articles/SummaryPanel';
import { UnfinishedSummaryPanel } from '../articles/UnfinishedSummaryPanel';
import { BackButton } from '../navigation/BackButton';
import type { StackRouteProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ScreenShell } from '../ui/ScreenShell';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';

export function ArticleDetailScreen({ route }: StackRouteProps<'ArticleDetail'>) {
  const article = useArticle(route.params.articleId);
  return article ? <ArticleDetail key={article.id} article={article} /> : <ScreenShell header={<BackButton />} />;
}

function ArticleDetail({ article }: { article: Article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeRoute = useCloseRoute();
  const { setRead, deleteWithUndo } = useArticleActions(article.id);
  const { note, changeNote, saveNote } = useNoteAutosave(article);

  function openFullText() {
    navigation.navigate('Browser', { articleId: article.id, url: article.originalUrl });
    if (article.readAt === null) void setRead(true);
  }

  async function handleDelete() {
    // Undo restores the article as stored, so the note must be stored first.
    await saveNote();
    closeRoute();
    await deleteWithUndo();
  }

  const header = (
    <>
      <BackButton />
      <ArticleToolbar article={article} onDelete={() => void handleDelete()} />
    </>
  );
  const footer = (
    <Button icon="book-outline" label={t('article.openFullText')} onPress={openFullText} className="flex-1" />
  );

  return (
    <ScreenShell header={header} footer={footer}>
      <ScreenScrollView>
        <ArticleHeading article={article} />
        <View className="gap-3">
          {article.summaryState === 'done' ? (
            <SummaryPanel article={article} />
          ) : (
            <UnfinishedSummaryPanel article={article} />
          )}
          <ArticleCategory article={article} />
        </View>
        <ArticleTags article={article} />
        <Section title={t('article.note')}>
          <TextField
            label={t('article.note')}
            placeholder={t('article.notePlaceholder')}
            value={note}
            onChangeText={changeNote}
            multiline
            textAlignVertical="top"
            className="min-h-28"
          />
        </Section>
      </ScreenScrollView>
    </ScreenShell>
  );
}
