import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import type { Meal } from '../../board/dinners/dinners';
import { Dishes } from '../../board/dinners/dishes';
import type { CivilDate } from '../../domain/dates';
import type { Dinner } from '../../domain/records/dinners';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { Column } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { lookOfMeal } from './mealLooks';

interface DayRowProps {
  date: CivilDate;
  dinner: Dinner | undefined;
  onPlan: (date: CivilDate) => void;
  onShop: (meals: readonly Meal[]) => void;
}

export const DayRow = observer(function DayRow({ date, dinner, onPlan, onShop }: DayRowProps): ReactNode {
  const dishes = useStore(Dishes);
  const { today, wording } = useLocale();
  const { target, phone, portrait } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const dish = dinner && dishes.named(dinner.name);
  const editing = { id: dish?.id, name: dinner?.name };
  const ingredients = dish?.ingredients ?? [];
  const [tonight, past] = [date === today, date < today];
  const day = tonight ? say.tonight : wording.date(date, phone ? 'shortWeekday' : 'weekday');
  const label = say.day(`${day} ${wording.date(date, 'brief')}`, dinner?.name);
  const detail = past ? '' : dinner?.shopped ? say.onTheList : ingredients.join(' · ');

  return (
    <View style={[styles.row, past && styles.past, tonight && styles.tonight]}>
      <Press label={detail ? `${label}. ${detail}` : label} onPress={() => onPlan(date)} style={styles.main}>
        <View style={styles.day}>
          <Text size="label" weight="bold" tone={tonight ? 'accent' : past ? 'muted' : 'text'} lines={1}>
            {day}
          </Text>
          <Text size="caption" tone="muted" lines={1}>
            {wording.date(date, 'brief')}
          </Text>
        </View>
        {dinner ? (
          <IconDisc {...lookOfMeal(dinner.name)} size={target - 10} />
        ) : (
          <View style={styles.blank}>
            <Icon icon={Plus} tone="muted" />
          </View>
        )}
        <Column gap="none" grow>
          <Text
            size={dinner ? 'body' : 'label'}
            weight={dinner ? 'medium' : 'regular'}
            tone={dinner && !past ? 'text' : 'muted'}
            lines={2}
          >
            {dinner?.name ?? say.plan}
          </Text>
          {detail !== '' && (
            <Text size="caption" tone={dinner?.shopped ? 'green' : 'muted'} lines={1}>
              {detail}
            </Text>
          )}
        </Column>
      </Press>
      {dinner && !past && ingredients.length > 0 && (
        <Button
          iconOnly
          kind={dinner.shopped ? 'plain' : 'secondary'}
          icon={dinner.shopped ? Check : ShoppingCart}
          label={say.shopFor(dinner.name)}
          onPress={() => onShop([{ dinner, ingredients }])}
        />
      )}
      {dinner && !past && ingredients.length === 0 && (
        <Button
          iconOnly={phone || portrait}
          kind="plain"
          icon={ListPlus}
          label={say.addIngredientsTo(dinner.name)}
          text={say.addIngredients}
          onPress={() => go.to('DishEditor', editing)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors, fonts, gap, half, pad, phone, radius, target }) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target + 4,
    paddingRight: half,
    borderRadius: radius,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  past: { borderColor: colors.raised, backgroundColor: colors.background },
  tonight: { borderColor: colors.accent, backgroundColor: colors.hues.blue.tint },
  main: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap, paddingHorizontal: pad },
  day: { width: fonts.label.fontSize * (phone ? 3.7 : 6) },
  blank: {
    width: target - 10,
    height: target - 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: target,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
