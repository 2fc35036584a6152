import type { Language } from '../../../src/i18n/languages';
import { en, type Messages } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { zhHans } from './zhHans';
import { zhHant } from './zhHant';

export const MESSAGES: Record<Language, Messages> = { en, ja, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ko };
