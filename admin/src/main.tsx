import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import { createRoot } from 'react-dom/client';
import { ignoreSecondClicks } from './shell/double-clicks';
import { StaffApp } from './staff-app';

ignoreSecondClicks();

const root = document.getElementById('root');
if (root) createRoot(root).render(<StaffApp />);
