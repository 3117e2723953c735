import { registerRootComponent } from 'expo';
import { Root } from './app/root';
import { API_URL } from './config/api';
import { loadHighlights } from './stores/highlights';

if (API_URL) loadHighlights();
registerRootComponent(Root);
