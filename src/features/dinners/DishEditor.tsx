import { useState, type ReactNode } from 'react';
import { useBoard, useDraft, useStore } from '../../board/context';
import { Dishes } from '../../board/dinners/dishes';
import { draftOfDish, type DishDraft, type DishProblem } from '../../domain/dinners/dishes';
import { newId } from '../../domain/ids';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { Card } from '../../ui/Box';
import { EditorActions } from '../../ui/EditorActions';
import { useGo } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';

export function DishEditor({ params }: { params: { id?: string; name?: string } }): ReactNode {
  const { records } = useBoard();
  const dishes = useStore(Dishes);
  const { fonts } = useTheme();
  const go = useGo();
  const [id] = useState(() => params.id ?? newId());
  const [dish] = useState(() => records.dishes.get(id));
  const [opened] = useState(() => draftOfDish(dish ?? { name: params.name ?? '', ingredients: [] }));
  const [draft, setDraft] = useState(opened);
  const [problem, setProblem] = useState<DishProblem | null>(null);
  useDraft(draft.name !== opened.name || draft.ingredients !== opened.ingredients);

  function change(changes: Partial<DishDraft>): void {
    setDraft({ ...draft, ...changes });
    setProblem(null);
  }

  const save = useOnce(async () => {
    const outcome = await dishes.save(id, draft, opened);
    if (outcome.ok) go.done();
    else if (outcome.problem.code !== 'notSaved') setProblem(outcome.problem);
  });
  const remove = useOnce(async () => dish && (await dishes.remove(dish)).ok && go.done());

  const message = problem && say.dishProblem(problem);
  const inIngredients = problem?.code === 'longIngredient' || problem?.code === 'tooManyIngredients';
  return (
    <Screen
      back
      scroll
      title={dish ? say.editDish : say.addDish}
      actions={<EditorActions onSave={save} deleteLabel={say.deleteDish} onDelete={dish && remove} />}
    >
      <Card>
        <TextField
          label={say.name}
          autoFocus={opened.name === ''}
          value={draft.name}
          problem={inIngredients ? null : message}
          onChange={(name) => change({ name })}
        />
        <TextField
          multiline
          label={say.ingredients}
          autoFocus={params.name !== undefined}
          placeholder={say.ingredientsExample}
          value={draft.ingredients}
          problem={inIngredients ? message : null}
          onChange={(ingredients) => change({ ingredients })}
          style={{ height: fonts.body.lineHeight * 8 }}
        />
        <Text size="caption" tone="muted">
          {say.ingredientsHint}
        </Text>
      </Card>
    </Screen>
  );
}
