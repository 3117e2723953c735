import { pair } from './pair';

export const home = pair(
  {
    tagline: 'Made to fit your home',
    toDark: 'Switch to the dark theme',
    toLight: 'Switch to the light theme',
    lead: 'Design your door',
    leadHint: 'Pick a finish and see the price as you go',
    tiles: {
      Doors: 'Doors',
      Premium: 'Premium line',
      Categories: 'Interior products',
      Systems: 'Door systems',
      Stores: 'Stores',
      Feedback: 'Feedback',
    },
    news: 'News',
    seeAll: 'See all',
    follow: 'Follow us',
  },
  {
    tagline: 'Двери для вашего дома',
    toDark: 'Включить тёмную тему',
    toLight: 'Включить светлую тему',
    lead: 'Соберите свою дверь',
    leadHint: 'Выберите отделку\u00a0— цена видна сразу',
    tiles: {
      Doors: 'Двери',
      Premium: 'Премиум',
      Categories: 'Для интерьера',
      Systems: 'Дверные системы',
      Stores: 'Салоны',
      Feedback: 'Обратная связь',
    },
    news: 'Новости',
    seeAll: 'Все',
    follow: 'Мы в соцсетях',
  },
);
