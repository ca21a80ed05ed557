import { PEOPLE_LIMITS, type PersonProblem } from '../../domain/people/people';
import { words } from './common';

const PROBLEMS = {
  duplicate: 'Someone here already has this name.',
  lookAlike: 'Someone has this initial and colour. Change one of them.',
  full: `There is room for ${PEOPLE_LIMITS.people} people. Remove someone first.`,
};

export const peopleWords = {
  title: 'People',
  detail: 'Badges for events and chores',
  add: 'Add person',
  edit: 'Edit person',
  name: 'Name',
  initial: 'Initial',
  nobody: 'Who lives here?',
  nobodyHint: 'Each person gets a badge, so that everyone can see whose event or chore it is.',
  remove: 'Remove',
  confirmRemove: (name: string): string => `Remove ${name}?`,
  keepsEvents: 'Their events stay on the calendar.',
  removed: (name: string): string => `Removed ${name}. Their events stay.`,
  full: PROBLEMS.full,
  problem: (problem: PersonProblem): string =>
    problem.code === 'empty' || problem.code === 'tooLong'
      ? words.textProblem(problem, 'a name')
      : PROBLEMS[problem.code],
};
