import { useTranslation } from 'react-i18next';
import type { Article } from '../../db/model';
import { usePendingReason } from '../../hooks/usePendingReason';

/** Renders, for an enclosing AppText, why a Pending or Failed article has no summary. */
export function PendingReasonText({ article }: { article: Article }) {
  const { t } = useTranslation();
  const reason = usePendingReason(article);
  return t(`reasons.${reason}.cause`);
}
