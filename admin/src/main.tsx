import { createRoot } from 'react-dom/client';
import { Admin } from 'react-admin';

const root = document.getElementById('root');
if (root) createRoot(root).render(<Admin disableTelemetry />);
