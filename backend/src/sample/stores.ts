import type { DraftLists } from '@doors/domain';

const PETERSBURG = 'St. Petersburg';
const MOSCOW = 'Moscow';

/** The streets are invented, and no real number starts with +7 000. */
const STORES = [
  ['centre', 'Central showroom', PETERSBURG, '12 Joiners’ Embankment', 59.9343, 30.3351, 'Daily 10:00–21:00'],
  ['petrograd', 'Petrograd Side studio', PETERSBURG, '7 Glaziers’ Lane', 59.9663, 30.3115, 'Mon–Sat 11:00–20:00'],
  ['factory', 'Factory store', PETERSBURG, '48 Sawmill Road', 59.8519, 30.3218, 'Mon–Fri 9:00–18:00'],
  ['flagship', 'Flagship showroom', MOSCOW, '21 Carvers’ Boulevard', 55.7646, 37.6056, 'Daily 10:00–22:00'],
  ['river', 'Riverside design centre', MOSCOW, '3 Veneer Quay, 2nd floor', 55.7183, 37.5787, 'Daily 10:00–20:00'],
  ['north', 'North store', MOSCOW, '90 Threshold Avenue', 55.8384, 37.4872, 'Tue–Sun 10:00–19:00'],
] as const;

export const SAMPLE_STORES: DraftLists['stores'] = STORES.map(([key, name, city, address, lat, lon, hours], at) => ({
  id: `store-${key}`,
  isSample: true,
  name,
  city,
  address,
  lat,
  lon,
  hours,
  phone: `+7000000000${at + 1}`,
}));

export const SAMPLE_LINKS: DraftLists['socialLinks'] = ['VK', 'Telegram', 'YouTube', 'Pinterest'].map((network) => ({
  id: `link-${network.toLowerCase()}`,
  isSample: true,
  network,
  url: `https://example.com/${network.toLowerCase()}`,
}));
