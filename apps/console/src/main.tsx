import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { queries } from './lib/server';
import { Console } from './shell/console';
import './styles/base.css';
import './styles/controls.css';
import './styles/surfaces.css';
import './styles/shell.css';
import './styles/queue.css';
import { THEME } from './styles/theme';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queries}>
    <style>{THEME}</style>
    <BrowserRouter basename="/console">
      <Console />
    </BrowserRouter>
  </QueryClientProvider>,
);
