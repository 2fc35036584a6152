import { MAX_TAG_NAME_LENGTH } from '../../db/model';
import { countCodePoints } from '../../utils/text';
import { getTagKey, normalizeTagName } from './tagName';

export type TagNameValidation = 'valid' | 'empty' | 'tooLong';

export function validateTagName(name: string): TagNameValidation {
  if (getTagKey(name) === '') return 'empty';
  return countCodePoints(normalizeTagName(name)) > MAX_TAG_NAME_LENGTH ? 'tooLong' : 'valid';
}
