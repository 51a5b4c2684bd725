import { useState } from 'react';
import {
  type AnnotationChange,
  normalizeTag,
  validateTags,
} from '../../../domain/history/annotations';
import { foldForSearch } from '../../../domain/text';
import { getErrorMessage } from '../../utils/errors';

const MAX_SUGGESTION_COUNT = 6;

interface TagInputOptions {
  tags: string[];
  knownTags: string[];
  saveChange(change: AnnotationChange): Promise<void>;
}

export type TagInput = ReturnType<typeof useTagInput>;

export function useTagInput({ tags, knownTags, saveChange }: TagInputOptions) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const foldedText = foldForSearch(normalizeTag(text));
  const showError = (error: unknown) => setErrorMessage(getErrorMessage(error));

  /** Commas separate several tags. The text stays if they cannot be saved. */
  function addTags(commaSeparatedTags: string) {
    const newTags = commaSeparatedTags
      .split(',')
      .map(normalizeTag)
      .filter(Boolean);
    const validationMessage = validateTags([...tags, ...newTags]);
    setErrorMessage(validationMessage);
    if (!validationMessage) {
      Promise.all(newTags.map(tag => saveChange({ type: 'addTag', tag })))
        .then(() => setText(current => (current === text ? '' : current)))
        .catch(showError);
    }
  }

  return {
    tags,
    text,
    errorMessage,
    isDirty: foldedText !== '',
    suggestions: knownTags
      .filter(
        tag => !tags.includes(tag) && foldForSearch(tag).includes(foldedText),
      )
      .slice(0, MAX_SUGGESTION_COUNT),
    addTags,
    removeTag: (tag: string) =>
      saveChange({ type: 'removeTag', tag }).catch(showError),
    changeText(newText: string) {
      setText(newText);
      setErrorMessage(null);
    },
  };
}
