import type { EventDraft, EventProblem } from '../../../domain/events/drafts';
import { editorWords } from '../../../i18n/en/eventEditor';

/** What each part of the editor is given. */
export interface FieldsProps {
  draft: EventDraft;
  problem: EventProblem | null;
  onChange: (changes: Partial<EventDraft>) => void;
}

export const problemWith = (field: EventProblem['field'], problem: EventProblem | null): string | null =>
  problem?.field === field ? editorWords.problem(problem) : null;
