import { filledDataFolder } from './shop-process';

/** Fills the sample catalog once, before the workers all want a copy of it. */
export default async function globalSetup() {
  await filledDataFolder();
}
