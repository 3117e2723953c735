import type { ComponentType } from 'react';
import { LATER_SCREENS, type LaterRoute } from './later-screens';

export const screenFor = (name: LaterRoute): ComponentType => LATER_SCREENS[name]();

/** A phone has every screen in its bundle, so there is nothing to fetch ahead. */
export const useScreensAhead = (): void => undefined;
