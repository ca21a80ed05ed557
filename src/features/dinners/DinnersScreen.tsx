import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Dinners, type Meal } from '../../board/dinners/dinners';
import { addDays, daysFrom, startOfWeek, type CivilDate } from '../../domain/dates';
import { WEEKS_AROUND } from '../../domain/dinners/menu';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { PeriodSwitch } from '../../ui/PeriodSwitch';
import { Screen } from '../../ui/Screen';
import { themedStyles, useTheme } from '../../ui/theme';
import { DayRow } from './DayRow';
import { PlanDialog } from './PlanDialog';
import { ShopDialog } from './ShopDialog';

export const DinnersScreen = observer(function DinnersScreen(): ReactNode {
  const { records } = useBoard();
  const dinners = useStore(Dinners);
  const { today, weekStart } = useLocale();
  const { portrait, height } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const [offset, setOffset] = useState(0);
  const [planning, setPlanning] = useState<CivilDate | null>(null);
  const [shopping, setShopping] = useState<readonly Meal[] | null>(null);

  const week = daysFrom(addDays(startOfWeek(today, weekStart), offset * 7), 7);
  const toCome = week.filter((date) => date >= today);
  const meals = dinners.mealsToShopFor(toCome);
  // On a low screen the week needs all the height.
  const short = !portrait && height < 700;
  const buttons = (
    <>
      {dinners.copyable(toCome).length > 0 && (
        <Button
          iconOnly={short}
          icon={Copy}
          label={say.copyLastWeek}
          onPress={() => void dinners.copyWeekBefore(toCome)}
        />
      )}
      <Button iconOnly={short} icon={BookOpen} label={say.dishes} onPress={() => go.to('Dishes')} />
      {meals.length > 0 && (
        <Button kind="primary" icon={ShoppingCart} label={say.addToShopping} onPress={() => setShopping(meals)} />
      )}
    </>
  );

  return (
    <Screen
      title={say.title}
      actions={
        <>
          {short && buttons}
          <PeriodSwitch
            shown={say.week(offset)}
            previous={say.previousWeek}
            next={say.nextWeek}
            value={offset}
            min={-WEEKS_AROUND}
            max={WEEKS_AROUND}
            onChange={setOffset}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.week}>
        {week.map((date) => (
          <DayRow key={date} date={date} dinner={records.dinners.get(date)} onPlan={setPlanning} onShop={setShopping} />
        ))}
      </ScrollView>
      {!short && (
        <Row gap="half" wrap style={styles.foot}>
          {buttons}
        </Row>
      )}
      {planning && <PlanDialog date={planning} week={week} onClose={() => setPlanning(null)} />}
      {shopping && <ShopDialog meals={shopping} onClose={() => setShopping(null)} />}
    </Screen>
  );
});

const useStyles = themedStyles(({ half }) => ({
  week: { flexGrow: 1, gap: half },
  foot: { justifyContent: 'flex-end' },
}));
