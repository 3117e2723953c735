import { expect, type Locator, type Page } from '@playwright/test';
import { basketLines, field } from './checkout';
import { button } from './shopper';

/** A Russian-speaking shopper whose every tap is counted. Scrolling and typing digits or letters are not taps. */
export function countingShopper(page: Page) {
  let taps = 0;
  const tap = (target: Locator) => (taps++, target.tap());
  const choose = (group: string, name: string) =>
    tap(page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: new RegExp(`^${name}(?!\\d)`) }));

  /** A field costs a tap unless the app has already put the cursor there. */
  async function type(label: string, text: string) {
    const input = field(page, label);
    await expect(input)
      .toBeFocused({ timeout: 1_000 })
      .catch(() => tap(input));
    await page.keyboard.type(text);
  }

  async function describeRoom(room: string, opening: number[], direction?: string) {
    const labels = ['Ширина проёма', 'Высота проёма', 'Толщина стены'];
    for (const [at, mm] of opening.entries()) await type(labels[at], String(mm));
    if (direction) await choose('Открывание', direction);
    await choose('Комната', room);
  }

  async function changeModel(name: string) {
    await tap(button(page, /Сменить модель/));
    await choose('Модель', name);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  return {
    taps: () => taps,
    tap,
    press: (name: string) => tap(button(page, name)),
    choose,
    type,
    describeRoom,
    changeModel,
  };
}

/** From Home to a basket of six doors, in one finish and with matching fittings. */
export async function furnishFlat(page: Page, shopper: ReturnType<typeof countingShopper>) {
  const { tap, press, choose, describeRoom, changeModel } = shopper;
  async function anotherDoor(configure: () => Promise<void>) {
    await press('Ещё одна такая дверь');
    await expect(field(page, 'Ширина проёма')).toBeVisible();
    await configure();
    await press('Добавить в заказ');
  }

  await press('Двери');
  await tap(page.getByTestId('model-card').getByText('Нева 1', { exact: true }));
  await press('Настроить');
  await choose('Цвет', 'Дуб,');
  await describeRoom('Спальня', [880, 2070, 120], 'Петли слева, внутрь');
  await choose('Ручки', 'Ручка Волна, латунь');
  await choose('Петли', 'Петля Классика, латунь');
  await choose('Замки', 'Защёлка, латунь');
  await choose('Коробки', 'Коробка базовая');
  await choose('Доборы', 'Добор, 100');
  await press('Добавить в заказ');
  await press('Открыть корзину');

  await anotherDoor(() => describeRoom('Детская', [890, 2060, 80], 'Петли справа, внутрь'));
  await anotherDoor(() => describeRoom('Гостиная', [1300, 2070]));
  await anotherDoor(async () => {
    await describeRoom('Ванная', [680, 2060, 100], 'Петли слева, наружу');
    await choose('Замки', 'Завёртка WC, латунь');
    await choose('Доборы', 'Добор, 100');
  });
  await anotherDoor(async () => {
    await describeRoom('Туалет', [680, 2060, 100], 'Петли справа, наружу');
    await choose('Доборы', 'Добор, 100');
  });
  await anotherDoor(async () => {
    await describeRoom('Кухня', [780, 2070]);
    await choose('Замки', 'Защёлка, латунь');
    await changeModel('Нева 2');
  });
  await expect(basketLines(page)).toHaveCount(6);
}
