import type { Language } from '../../src/i18n/languages';
import type { CATEGORY_COLORS, CategoryIcon } from '../../src/theme/categoryStyles';

export type SampleCategoryKey = 'work' | 'science' | 'technology' | 'food' | 'travel';

interface SampleCategory {
  names: Record<Language, string>;
  icon: CategoryIcon;
  colorName: keyof typeof CATEGORY_COLORS;
}

export const SAMPLE_CATEGORIES: Record<SampleCategoryKey, SampleCategory> = {
  work: {
    names: { en: 'Work', ja: '仕事', 'zh-Hans': '工作', 'zh-Hant': '工作', ko: '업무' },
    icon: 'briefcase',
    colorName: 'amber',
  },
  science: {
    names: { en: 'Science', ja: '科学', 'zh-Hans': '科学', 'zh-Hant': '科學', ko: '과학' },
    icon: 'flask',
    colorName: 'cyan',
  },
  technology: {
    names: { en: 'Technology', ja: 'テクノロジー', 'zh-Hans': '科技', 'zh-Hant': '科技', ko: '기술' },
    icon: 'hardware-chip',
    colorName: 'indigo',
  },
  food: {
    names: { en: 'Food', ja: '料理', 'zh-Hans': '美食', 'zh-Hant': '美食', ko: '음식' },
    icon: 'restaurant',
    colorName: 'rose',
  },
  travel: {
    names: { en: 'Travel', ja: '旅行', 'zh-Hans': '旅行', 'zh-Hant': '旅行', ko: '여행' },
    icon: 'airplane',
    colorName: 'emerald',
  },
};
