import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter, Navigate, NavLink, Route, Routes } from 'react-router';
import './console.css';
import { Recruiters } from './recruiters';
import { call, forgetSession, queries, useSession } from './server';
import { SignIn } from './sign-in';
import { THEME } from './theme';
import { VerificationQueue } from './verification';

function Console(): ReactElement {
  if (!useSession(({ token }) => token)) return <SignIn />;
  return (
    <>
      <header>
        <strong>Alumni Match</strong>
        <nav aria-label="Sections">
          <NavLink to="/verification">Verification</NavLink>
          <NavLink to="/recruiters">Recruiters</NavLink>
        </nav>
        <button onClick={() => void call('signOut').then(forgetSession, forgetSession)}>Sign out</button>
      </header>
      <Routes>
        <Route path="/verification" element={<VerificationQueue />} />
        <Route path="/recruiters" element={<Recruiters />} />
        <Route path="*" element={<Navigate to="/verification" replace />} />
      </Routes>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queries}>
    <style>{THEME}</style>
    <BrowserRouter basename="/console">
      <Console />
    </BrowserRouter>
  </QueryClientProvider>,
);
