import './no-eval.ts';
import './styles/base.css';
import './styles/parts.css';
import './styles/pages.css';
import { createRoot } from 'react-dom/client';
import { App } from './shell/app.tsx';

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);
