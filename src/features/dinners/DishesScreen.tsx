import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Dishes } from '../../board/dinners/dishes';
import type { Dish } from '../../domain/records/dinners';
import { words } from '../../i18n/en/common';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { Column } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { List } from '../../ui/List';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { lookOfMeal } from './mealLooks';

const DishRow = memo(function DishRow({ dish }: { dish: Dish }): ReactNode {
  const { target } = useTheme();
  const summary = dish.ingredients.join(' · ') || say.noIngredients;
  const go = useGo();
  return (
    <Press
      label={`${words.editThing(dish.name)}. ${summary}`}
      onPress={() => go.to('DishEditor', { id: dish.id })}
      style={useStyles().row}
    >
      <IconDisc {...lookOfMeal(dish.name)} size={target - 10} />
      <Column gap="none" grow>
        <Text weight="medium" lines={2}>
          {dish.name}
        </Text>
        <Text size="caption" tone="muted" lines={1}>
          {summary}
        </Text>
      </Column>
      <Icon icon={ChevronRight} tone="muted" />
    </Press>
  );
});

const renderDish = ({ item }: { item: Dish }): React.JSX.Element => <DishRow dish={item} />;

export const DishesScreen = observer(function DishesScreen(): ReactNode {
  const { all } = useStore(Dishes);
  const go = useGo();
  return (
    <Screen
      back
      title={say.dishes}
      actions={<Button kind="primary" icon={Plus} label={say.addDish} onPress={() => go.to('DishEditor')} />}
    >
      {all.length === 0 ? (
        <Empty icon={BookOpen} color="red" title={say.noDishes} hint={say.noDishesHint} />
      ) : (
        <List data={all} renderItem={renderDish} />
      )}
    </Screen>
  );
});

const useStyles = themedStyles(({ colors, dp, gap, half, pad, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    marginBottom: half,
    paddingHorizontal: pad,
    paddingVertical: dp(12),
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
}));
