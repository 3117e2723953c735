import type { DraftLists, Language } from '@doors/domain';

const PETERSBURG = { en: 'St. Petersburg', ru: 'Санкт-Петербург' };
const MOSCOW = { en: 'Moscow', ru: 'Москва' };

/** The streets are invented. */
const STORES = [
  {
    id: 'store-centre',
    name: { en: 'Central showroom', ru: 'Центральный салон' },
    city: PETERSBURG,
    address: { en: '12 Joiners’ Embankment', ru: 'наб. Столяров, 12' },
    hours: { en: 'Daily 10:00–21:00', ru: 'Ежедневно 10:00–21:00' },
    place: { lat: 59.9343, lon: 30.3351 },
  },
  {
    id: 'store-petrograd',
    name: { en: 'Petrograd Side studio', ru: 'Студия на Петроградской' },
    city: PETERSBURG,
    address: { en: '7 Glaziers’ Lane', ru: 'пер. Витражистов, 7' },
    hours: { en: 'Mon–Sat 11:00–20:00', ru: 'Пн–сб 11:00–20:00' },
    place: { lat: 59.9663, lon: 30.3115 },
  },
  {
    id: 'store-factory',
    name: { en: 'Factory store', ru: 'Магазин при фабрике' },
    city: PETERSBURG,
    address: { en: '48 Sawmill Road', ru: 'Лесопильное шоссе, 48' },
    hours: { en: 'Mon–Fri 9:00–18:00', ru: 'Пн–пт 9:00–18:00' },
    place: { lat: 59.8519, lon: 30.3218 },
  },
  {
    id: 'store-flagship',
    name: { en: 'Flagship showroom', ru: 'Флагманский салон' },
    city: MOSCOW,
    address: { en: '21 Carvers’ Boulevard', ru: 'бульвар Резчиков, 21' },
    hours: { en: 'Daily 10:00–22:00', ru: 'Ежедневно 10:00–22:00' },
    place: { lat: 55.7646, lon: 37.6056 },
  },
  {
    id: 'store-river',
    name: { en: 'Riverside design centre', ru: 'Дизайн-центр на набережной' },
    city: MOSCOW,
    address: { en: '3 Veneer Quay, 2nd floor', ru: 'Филёночная наб., 3, 2-й этаж' },
    hours: { en: 'Daily 10:00–20:00', ru: 'Ежедневно 10:00–20:00' },
    place: { lat: 55.7183, lon: 37.5787 },
  },
  {
    id: 'store-north',
    name: { en: 'North store', ru: 'Магазин «Северный»' },
    city: MOSCOW,
    address: { en: '90 Threshold Avenue', ru: 'просп. Краснодеревщиков, 90' },
    hours: { en: 'Tue–Sun 10:00–19:00', ru: 'Вт–вс 10:00–19:00' },
    place: { lat: 55.8384, lon: 37.4872 },
  },
];

export const sampleStores = (language: Language): DraftLists['stores'] =>
  STORES.map(({ id, name, city, address, hours, place }, at) => ({
    id,
    isSample: true,
    name: name[language],
    city: city[language],
    address: address[language],
    hours: hours[language],
    ...place,
    // No real number starts with +7 000.
    phone: `+7000000000${at + 1}`,
  }));

export const SAMPLE_LINKS: DraftLists['socialLinks'] = ['VK', 'Telegram', 'YouTube', 'Pinterest'].map((network) => ({
  id: `link-${network.toLowerCase()}`,
  isSample: true,
  network,
  url: `https://example.com/${network.toLowerCase()}`,
}));
