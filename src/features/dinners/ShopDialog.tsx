import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Dinners, type Meal } from '../../board/dinners/dinners';
import { words } from '../../i18n/en/common';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { listProblem } from '../../i18n/en/lists';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choice';
import { Dialog } from '../../ui/Dialog';
import { IconDisc } from '../../ui/IconDisc';
import { useLocale } from '../../ui/locale';
import { Problem, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';
import { lookOfMeal } from './mealLooks';

interface MealPartProps {
  meal: Meal;
  /** One for each ingredient. */
  ticks: readonly boolean[];
  onChange: (meal: Meal, ticks: readonly boolean[]) => void;
}

const MealPart = memo(function MealPart({ meal, ticks, onChange }: MealPartProps): ReactNode {
  const { wording } = useLocale();
  const { target } = useTheme();
  const { dinner, ingredients } = meal;
  const day = wording.date(dinner.id, 'weekday');
  const any = ticks.includes(true);
  const all = any ? say.untickAll : say.tickAll;
  return (
    <Column gap="half" role="group" aria-label={say.day(day, dinner.name)}>
      <Row gap="half">
        <IconDisc {...lookOfMeal(dinner.name)} size={target - 16} />
        <Column gap="none" grow>
          <Text size="label" weight="bold" lines={2}>
            {dinner.name}
          </Text>
          <Text size="caption" tone="muted">
            {dinner.shopped ? `${day} · ${say.alreadyAdded}` : day}
          </Text>
        </Column>
        <Button
          kind="plain"
          label={`${all}: ${dinner.name}`}
          text={all}
          onPress={() =>
            onChange(
              meal,
              ticks.map(() => !any),
            )
          }
        />
      </Row>
      <Row gap="half" wrap>
        {ingredients.map((ingredient, index) => (
          <Chip
            key={index}
            role="checkbox"
            label={ingredient}
            icon={ticks[index] ? SquareCheck : Square}
            on={ticks[index] === true}
            onPress={() =>
              onChange(
                meal,
                ticks.map((on, at) => (at === index ? !on : on)),
              )
            }
          />
        ))}
      </Row>
    </Column>
  );
});

export function ShopDialog({ meals, onClose }: { meals: readonly Meal[]; onClose: () => void }): ReactNode {
  const dinners = useStore(Dinners);
  // A meal that has been added once starts unticked, so that nothing is bought twice by accident.
  const [ticks, setTicks] = useState<ReadonlyMap<Meal, readonly boolean[]>>(
    () => new Map(meals.map((meal) => [meal, meal.ingredients.map(() => !meal.dinner.shopped)])),
  );
  const [problem, setProblem] = useState<string | null>(null);
  const change = useCallback<MealPartProps['onChange']>((meal, own) => {
    setTicks((all) => new Map(all).set(meal, own));
    setProblem(null);
  }, []);

  const wanted = [...ticks].map(([meal, own]) => ({
    ...meal,
    ingredients: meal.ingredients.filter((_, at) => own[at]),
  }));
  const count = wanted.reduce((sum, { ingredients }) => sum + ingredients.length, 0);

  const add = useOnce(async () => {
    const outcome = await dinners.shopFor(wanted);
    if (outcome.ok) onClose();
    else setProblem(listProblem(outcome.problem));
  });

  return (
    <Dialog
      wide
      title={say.addToShopping}
      onClose={onClose}
      actions={
        <Column gap="half" grow>
          <Problem>{problem}</Problem>
          <Row gap="half">
            <Button grow label={words.cancel} onPress={onClose} />
            <Button grow kind="primary" label={say.addItems(count)} disabled={count === 0} onPress={add} />
          </Row>
        </Column>
      }
    >
      <Text size="label" tone="muted">
        {say.cupboard}
      </Text>
      {[...ticks].map(([meal, own]) => (
        <MealPart key={meal.dinner.id} meal={meal} ticks={own} onChange={change} />
      ))}
    </Dialog>
  );
}
